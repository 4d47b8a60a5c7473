export { ContactScreen as default } from '@/src/components/contacts/ContactScreen'
