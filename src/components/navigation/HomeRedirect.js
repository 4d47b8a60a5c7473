import { Redirect } from 'expo-router'
import { useAuth } from '@/src/context/AuthContext'

export function HomeRedirect() {
  return <Redirect href={useAuth().session ? '/' : '/sign-in'} />
}
