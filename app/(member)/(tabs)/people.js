export { PeopleScreen as default } from '@/src/components/people/PeopleScreen'
