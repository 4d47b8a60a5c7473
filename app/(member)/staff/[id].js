export { StaffDetailScreen as default } from '@/src/components/people/StaffDetailScreen'
