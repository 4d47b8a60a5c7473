export { PayEntryScreen as default } from '@/src/components/pay/PayEntryScreen'
