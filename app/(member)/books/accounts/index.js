export { AccountsScreen as default } from '@/src/components/finance/accounts/AccountsScreen'
