export { PaymentScreen as default } from '@/src/components/sales/payment/PaymentScreen'
