import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  CARD_PADDING,
  Column,
  FieldError,
  Row,
  Stepper,
  Text,
  Touchable,
} from '@/src/components/common'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'

/** A line with a stepper. `error` is `{ message, maxQuantity? }`, and `children` are badges. */
export function EditableLine({
  name,
  amount,
  caption,
  quantity,
  error,
  onChange,
  onEdit,
  children,
}) {
  const { formatMoney } = useFormat()
  return (
    <Column gap="xs" style={styles.line}>
      <Row>
        <Touchable onPress={onEdit} style={styles.description}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Row gap="xs" isWrapping>
            {amount && <Text variant="captionStrong">{formatMoney(amount)}</Text>}
            {caption && (
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            )}
            {children}
          </Row>
        </Touchable>
        <Stepper
          name={name}
          quantity={quantity}
          onStep={(step) => onChange(Big(quantity).plus(step).toFixed())}
          onEdit={onEdit}
        />
      </Row>
      {error && <LineError error={error} onChange={onChange} />}
    </Column>
  )
}

function LineError({ error: { message, maxQuantity = Big(0) }, onChange }) {
  const { t } = useTranslation('documents')
  const quantity = useFormat().formatQuantity(maxQuantity)
  return (
    <Row align="flex-start">
      <Column isFlexible>
        <FieldError message={message} />
      </Column>
      <Touchable hitSlop={13} onPress={() => onChange(maxQuantity.toFixed())}>
        <Text variant="captionStrong" color="primary">
          {maxQuantity.gt(0) ? t('editor.changeTo', { quantity }) : t('common:remove')}
        </Text>
      </Touchable>
    </Row>
  )
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  description: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 },
})
