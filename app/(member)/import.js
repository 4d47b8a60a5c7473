export { ImportScreen as default } from '@/src/components/imports/ImportScreen'
