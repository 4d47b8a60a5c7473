export { CreateBusinessScreen as default } from '@/src/components/auth/CreateBusinessScreen'
