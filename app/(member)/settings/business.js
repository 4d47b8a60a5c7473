export { BusinessScreen as default } from '@/src/components/settings/BusinessScreen'
