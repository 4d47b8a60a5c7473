export { StatementScreen as default } from '@/src/components/finance/statements/StatementScreen'
