export { CountReviewScreen as default } from '@/src/components/stock/count/CountReviewScreen'
