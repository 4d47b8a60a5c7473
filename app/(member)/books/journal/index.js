export { JournalScreen as default } from '@/src/components/finance/journal/JournalScreen'
