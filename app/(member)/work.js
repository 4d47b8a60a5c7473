export { WorkScreen as default } from '@/src/components/attendance/WorkScreen'
