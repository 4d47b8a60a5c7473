import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  CARD_PADDING,
  Column,
  FieldError,
  ListCard,
  ProductAvatar,
  Row,
  Section,
  Text,
  Touchable,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { calculateGrossAmount } from '@/src/utils/totals'
import { isStockType } from '../documentTypes'
import { LineBadges } from '../LineBadges'
import { describeShortage, findShortage } from '../shortages'

function groupLines({ type, lines }) {
  if (type !== 'manufacturing') return { items: lines }
  return {
    inputs: lines.filter((line) => line.direction === 'out'),
    outputs: lines.filter((line) => line.direction === 'in'),
  }
}

function getLineAmount(type, line) {
  if (type === 'manufacturing') return line.totalCost
  return isStockType(type) ? line.total : calculateGrossAmount(line)
}

export function DocumentLines({ document, shortages }) {
  const { t } = useTranslation('documents')
  return Object.entries(groupLines(document))
    .filter(([, lines]) => lines.length > 0)
    .map(([group, lines]) => (
      <Section key={group} title={t(`detail.${group}`)}>
        <ListCard>
          {lines.map((line) => (
            <LineRow
              key={line.id}
              document={document}
              line={line}
              shortage={findShortage(shortages, line)}
            />
          ))}
        </ListCard>
      </Section>
    ))
}

function LineRow({ document: { type, status }, line, shortage }) {
  const formatters = useFormat()
  const { formatMoney, formatQuantity } = formatters
  const Container = useSession().can('manage') ? Touchable : View
  const hasAmounts = status !== 'draft' || !isStockType(type)
  const quantity = formatQuantity(line.quantity, line.unit)
  return (
    <Container onPress={() => router.push(`/catalog/products/${line.productId}`)}>
      <Row style={styles.row}>
        <ProductAvatar name={line.productName} />
        <Row justify="flex-end" isFlexible isWrapping style={styles.content}>
          <Column style={styles.description}>
            <Text variant="strong">{line.productName}</Text>
            <Row gap="xs" isWrapping>
              {hasAmounts && (
                <Text variant="caption" color="textMuted">
                  {`${quantity} × ${formatMoney(line.unitPrice)}`}
                </Text>
              )}
              <LineBadges type={type} line={line} />
            </Row>
            <FieldError message={shortage && describeShortage(shortage, formatters)} />
          </Column>
          <Text variant="amount">
            {hasAmounts ? formatMoney(getLineAmount(type, line)) : quantity}
          </Text>
        </Row>
      </Row>
    </Container>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
  content: { rowGap: spacing.xs },
  // A long amount wraps below the description instead of narrowing it.
  description: { flexGrow: 1, flexBasis: 120 },
})
