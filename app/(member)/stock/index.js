export { StockScreen as default } from '@/src/components/stock/StockScreen'
