export { ReviewScreen as default } from '@/src/components/people/ReviewScreen'
