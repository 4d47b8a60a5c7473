export { SettlementScreen as default } from '@/src/components/pay/SettlementScreen'
