export { EntryScreen as default } from '@/src/components/finance/journal/EntryScreen'
