export { LiveMapScreen as default } from '@/src/components/map/LiveMapScreen'
