export { AboutScreen as default } from '@/src/components/account/AboutScreen'
