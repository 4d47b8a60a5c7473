export { AuditLogScreen as default } from '@/src/components/audit/AuditLogScreen'
