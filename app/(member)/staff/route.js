export { RouteScreen as default } from '@/src/components/map/RouteScreen'
