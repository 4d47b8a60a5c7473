import { startTransition, useOptimistic } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { TextInput } from './TextInput'

/**
 * Shows each keystroke at once, and calls `onChange` in a transition, so that rendering the results
 * never delays typing. `action` is `{ icon, label, onPress }`, a button at the right end.
 */
export function SearchField({ value, onChange, placeholder, action, ...inputProps }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const label = placeholder ?? t('search')
  const [text, showText] = useOptimistic(value)

  function changeText(nextText) {
    startTransition(() => {
      showText(nextText)
      onChange(nextText)
    })
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {text ? (
        <IconButton
          icon="close-circle"
          size={18}
          color="textMuted"
          label={t('clearSearch')}
          onPress={() => changeText('')}
        />
      ) : null}
      {action && <IconButton size={22} color="primary" {...action} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}))
