export { HomeScreen as default } from '@/src/components/dashboards/HomeScreen'
