import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const BUTTON_WIDTH = 36
const EXTRA_TOUCH_WIDTH = MIN_TOUCH_SIZE - BUTTON_WIDTH

/** Minus and plus around a quantity. `onStep` gets -1 or 1; pressing the number calls `onEdit`. */
export function Stepper({ name, quantity, onStep, onEdit }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const text = useFormat().formatQuantity(quantity)
  return (
    <View hitSlop={EXTRA_TOUCH_WIDTH} style={styles.stepper}>
      <Touchable
        aria-label={t('stepper.decrease', { name })}
        hitSlop={{ left: EXTRA_TOUCH_WIDTH }}
        onPress={() => onStep(-1)}
        style={styles.button}
      >
        <Icon name="remove" size={18} color="primary" />
      </Touchable>
      <Touchable
        aria-label={t('stepper.edit', { name, quantity: text })}
        onPress={onEdit}
        style={styles.button}
      >
        <Text variant="amount">{text}</Text>
      </Touchable>
      <Touchable
        aria-label={t('stepper.increase', { name })}
        hitSlop={{ right: EXTRA_TOUCH_WIDTH }}
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <Icon name="add" size={18} color="primary" />
      </Touchable>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  stepper: { flexDirection: 'row', borderRadius: 10, borderWidth: 1, borderColor: colors.border },
  button: {
    minWidth: BUTTON_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}))
