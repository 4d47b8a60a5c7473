export { CatalogScreen as default } from '@/src/components/catalog/CatalogScreen'
