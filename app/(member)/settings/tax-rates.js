export { TaxRatesScreen as default } from '@/src/components/settings/TaxRatesScreen'
