export { ContactsScreen as default } from '@/src/components/contacts/ContactsScreen'
