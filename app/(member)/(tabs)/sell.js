export { SellTabScreen as default } from '@/src/components/sales/sell/SellScreen'
