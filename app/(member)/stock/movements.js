export { StockMovementsScreen as default } from '@/src/components/stock/StockMovementsScreen'
