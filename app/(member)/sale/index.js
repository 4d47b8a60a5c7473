export { SellScreen as default } from '@/src/components/sales/sell/SellScreen'
