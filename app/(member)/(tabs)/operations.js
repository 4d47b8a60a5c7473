export { OperationsScreen as default } from '@/src/components/documents/operations/OperationsScreen'
