export { StockCountScreen as default } from '@/src/components/stock/count/StockCountScreen'
