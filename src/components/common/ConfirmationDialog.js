import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Button } from './Button'
import { Overlay } from './Overlay'
import { Text } from './Text'

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Overlay onClose={() => onAnswer(false)}>
      <View style={styles.backdrop}>
        <View role="alertdialog" testID="confirmation" style={styles.dialog}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Overlay>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: colors.backdrop },
  dialog: {
    gap: spacing.sm,
    padding: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.sm },
}))
