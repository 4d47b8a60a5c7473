export { PosSettingsScreen as default } from '@/src/components/pos/settings/PosSettingsScreen'
