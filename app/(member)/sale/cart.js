export { CartScreen as default } from '@/src/components/sales/cart/CartScreen'
