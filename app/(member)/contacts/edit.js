export { ContactFormScreen as default } from '@/src/components/contacts/ContactFormScreen'
