export { ReceiptScreen as default } from '@/src/components/sales/receipt/ReceiptScreen'
