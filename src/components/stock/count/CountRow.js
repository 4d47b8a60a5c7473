import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, ListRow, ProductAvatar, Text } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'

/** `quantities` holds the warehouse's recorded stock, and is undefined until it has loaded. */
export function CountRow({ product: { id, name, sku, unit }, count, quantities, onPress }) {
  const { t } = useTranslation('stock')
  const { formatQuantity } = useFormat()
  const styles = useStyles()
  const entry = count.entriesByProductId[id]
  const expectation =
    quantities && t('count.expected', { quantity: formatQuantity(quantities[id] ?? 0, unit) })

  const quantityBox = entry ? (
    <View style={[styles.box, styles.counted]}>
      <Icon name="checkmark" size={16} color="primary" />
      <Text variant="amount" color="primary">
        {formatQuantity(entry.quantity)}
      </Text>
    </View>
  ) : (
    <View style={styles.box}>
      <Text variant="captionStrong" color="textMuted">
        {t('count.enter')}
      </Text>
    </View>
  )
  return (
    <ListRow
      leading={<ProductAvatar name={name} />}
      title={name}
      subtitle={expectation ?? sku}
      trailing={quantityBox}
      onPress={onPress}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 76,
    minHeight: 40,
    paddingHorizontal: spacing.sm,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.field,
  },
  counted: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
}))
