export { PosScreen as default } from '@/src/components/pos/PosScreen'
