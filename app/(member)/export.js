export { ExportScreen as default } from '@/src/components/exports/ExportScreen'
