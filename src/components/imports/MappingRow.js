import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  CARD_PADDING,
  Column,
  Icon,
  PickerSheet,
  Row,
  Text,
  Touchable,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useColors } from '@/src/hooks/useTheme'

const PRICE_FIELDS = ['basePrice', 'price']
const MAX_SAMPLE_TEXT_LENGTH = 56

/** A field beside the heading and sample values of its column, which pressing the row changes. */
export function MappingRow({ field, columns, letter, isMissing, onSelect }) {
  const { t } = useTranslation('imports')
  const picker = useDisclosure()
  const label = useFieldLabel(field)
  const options = columns.map((column) => ({
    value: column.letter,
    label: column.heading ?? t('column', column),
    subtitle: joinSamples(column.samples) || t('mapping.noSamples'),
    leading: <ColumnTile letter={column.letter} />,
  }))
  const option = options.find(({ value }) => value === letter)
  const noColumn = { value: null, label: t('mapping.noColumn'), leading: <ColumnTile /> }
  const choice = option?.label ?? t('common:choose')
  const choiceColor = option ? 'textMuted' : 'primary'

  return (
    <>
      <Touchable aria-label={`${label}: ${choice}`} onPress={picker.open} style={styles.row}>
        <ColumnTile letter={letter} isMissing={isMissing} />
        <Column isFlexible>
          <Row gap="xs">
            <Text variant="strong" style={styles.label}>
              {label}
            </Text>
            <Text
              variant="captionStrong"
              color={choiceColor}
              align="right"
              numberOfLines={2}
              style={styles.choice}
            >
              {option ? t('mapping.heading', { heading: choice }) : choice}
            </Text>
            <Icon name="chevron-down" size={16} color={choiceColor} />
          </Row>
          {option && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {option.subtitle}
            </Text>
          )}
        </Column>
      </Touchable>
      {picker.isOpen && (
        <PickerSheet
          title={t('mapping.pickerTitle', { label })}
          options={[...options, noColumn]}
          value={letter}
          onSelect={onSelect}
          onClose={picker.close}
        />
      )}
    </>
  )
}

/** A sheet often has prices both with and without tax, so the label says which are expected. */
function useFieldLabel(field) {
  const { t } = useTranslation('imports')
  const { pricesIncludeTax } = useSession().business
  if (!PRICE_FIELDS.includes(field)) return t(`columns:${field}`)
  return t(pricesIncludeTax ? 'mapping.priceWithTax' : 'mapping.priceBeforeTax')
}

function joinSamples(samples) {
  const text = samples.join(' · ')
  return text.length > MAX_SAMPLE_TEXT_LENGTH ? `${text.slice(0, MAX_SAMPLE_TEXT_LENGTH)}…` : text
}

function ColumnTile({ letter, isMissing }) {
  const emptyTone = isMissing ? 'warning' : 'neutral'
  const tone = letter ? 'primary' : emptyTone
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      {letter ? (
        <Text variant="amount" color={tone} allowFontScaling={false}>
          {letter}
        </Text>
      ) : (
        <Icon name={isMissing ? 'help' : 'remove'} size={18} color={tone} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  label: { maxWidth: '65%' },
  choice: { flex: 1, paddingLeft: spacing.sm },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
})
