export { ManualEntryScreen as default } from '@/src/components/finance/journal/ManualEntryScreen'
