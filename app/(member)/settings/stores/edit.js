export { PosFormScreen as default } from '@/src/components/pos/settings/PosFormScreen'
