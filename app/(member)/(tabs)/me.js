export { MeScreen as default } from '@/src/components/attendance/MeScreen'
