export { GuestLayout as default } from '@/src/components/navigation/GuestLayout'

export const unstable_settings = { anchor: 'sign-in' }
