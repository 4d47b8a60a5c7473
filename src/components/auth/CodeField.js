import { StyleSheet } from 'react-native'
import { LabeledInput, useFieldBinding } from '@/src/components/common'
import { fonts } from '@/src/config/theme'
import { formatAccessCode } from '@/src/utils/accessCodes'

/** An invite or reset code of `groupCount` groups. The dashes appear as the user types. */
export function CodeField({ name, groupCount, ...props }) {
  const { onChange, ...binding } = useFieldBinding(name)
  return (
    <LabeledInput
      {...binding}
      onChange={(text) => onChange(formatAccessCode(text, groupCount))}
      autoFocus
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      style={styles.code}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fonts.semibold,
    fontSize: 20,
    letterSpacing: 1.5,
    textAlign: 'center',
  },
})
