export { BookSettingsScreen as default } from '@/src/components/finance/mode/BookSettingsScreen'
