export { PosListScreen as default } from '@/src/components/pos/PosListScreen'
