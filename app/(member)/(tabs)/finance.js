export { FinanceScreen as default } from '@/src/components/finance/overview/FinanceScreen'
