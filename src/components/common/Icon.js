import Ionicons from '@expo/vector-icons/Ionicons'
import { useColors } from '@/src/hooks/useTheme'

export function Icon({ name, size = 20, color = 'text' }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
}
