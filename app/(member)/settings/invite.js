export { InviteScreen as default } from '@/src/components/members/InviteScreen'
