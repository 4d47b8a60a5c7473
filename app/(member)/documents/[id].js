export { DocumentScreen as default } from '@/src/components/documents/detail/DocumentScreen'
