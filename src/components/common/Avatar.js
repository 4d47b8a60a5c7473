import { View } from 'react-native'
import { useColors } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'

const NAME_TONES = ['accent', 'info', 'success', 'warning', 'primary']

function getNameTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0)
  return NAME_TONES[checksum % NAME_TONES.length]
}

function TintedShape({ tone, size, borderRadius = size / 2, children }) {
  const backgroundColor = useColors()[`${tone}Soft`]
  const centered = { alignItems: 'center', justifyContent: 'center' }
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius, backgroundColor, ...centered }}
    >
      {children}
    </View>
  )
}

function Monogram({ name, text, size, borderRadius }) {
  const tone = getNameTone(name)
  return (
    <TintedShape tone={tone} size={size} borderRadius={borderRadius}>
      <Text variant={size > 48 ? 'title' : 'amount'} color={tone} allowFontScaling={false}>
        {text}
      </Text>
    </TintedShape>
  )
}

/** A tone is primary, success, danger, warning, info, accent or neutral. */
export function IconCircle({ icon, tone = 'primary', size = 40 }) {
  return (
    <TintedShape tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </TintedShape>
  )
}

/** A person's or firm's initials in a circle. */
export function Avatar({ name, size = 40 }) {
  const initials = name.split(/[\s&]+/, 2).map((word) => [...word][0])
  return <Monogram name={name} text={initials.join('').toUpperCase()} size={size} />
}

/** A product's first two letters in a rounded square. */
export function ProductAvatar({ name, size = 40 }) {
  return (
    <Monogram
      name={name}
      text={[...name].slice(0, 2).join('')}
      size={size}
      borderRadius={size / 4}
    />
  )
}
