export { MemberLayout as default } from '@/src/components/navigation/MemberLayout'

export const unstable_settings = { anchor: '(tabs)' }
