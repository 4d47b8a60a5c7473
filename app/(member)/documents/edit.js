export { EditorScreen as default } from '@/src/components/documents/editors/EditorScreen'
