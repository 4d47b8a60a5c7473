import { useTranslation } from 'react-i18next'
import { Column, Icon, Row, Text, Touchable } from '@/src/components/common'
import { MIN_TOUCH_SIZE, radius } from '@/src/config/theme'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { BACKSPACE_KEY } from './payment'

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
]

export function Keypad({ onKeyPress }) {
  const { t } = useTranslation('sales')
  const styles = useStyles()
  const { haptics } = useServices()
  const { decimalSeparator } = useFormat()
  const labelsByKey = { '.': decimalSeparator, [BACKSPACE_KEY]: t('payment.backspace') }

  function renderKey(key) {
    const label = labelsByKey[key] ?? key
    function pressKey() {
      haptics.signalSelection()
      onKeyPress(key)
    }
    return (
      <Touchable key={key} aria-label={label} onPress={pressKey} style={styles.key}>
        {key === BACKSPACE_KEY ? (
          <Icon name="backspace-outline" size={24} />
        ) : (
          <Text variant="strong" style={styles.digit}>
            {label}
          </Text>
        )}
      </Touchable>
    )
  }

  return (
    <Column gap="sm" style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap="sm" align="stretch" style={styles.row}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  )
}

const useStyles = createStylesHook((colors) => ({
  keypad: { flexGrow: 1 },
  row: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, maxHeight: 80 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  digit: { fontSize: 22, lineHeight: 28 },
}))
