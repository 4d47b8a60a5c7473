export { ReconciliationScreen as default } from '@/src/components/audit/ReconciliationScreen'
