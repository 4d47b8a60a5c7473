export { PriceListScreen as default } from '@/src/components/catalog/prices/PriceListScreen'
