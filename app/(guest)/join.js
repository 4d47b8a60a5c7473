export { JoinScreen as default } from '@/src/components/auth/JoinScreen'
