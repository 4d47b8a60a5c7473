export { LedgerScreen as default } from '@/src/components/finance/accounts/LedgerScreen'
