import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import {
  CARD_PADDING,
  Column,
  Figure,
  Icon,
  ListCard,
  Row,
  Text,
  Touchable,
} from '@/src/components/common'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { shiftDate } from '@/src/utils/dates'
import { ChangeIndicator } from './ChangeIndicator'
import { DASHBOARDS } from './dashboardDefinitions'
import { calculateKpiChange, findKpi, getKpiColor } from './kpis'

// A longer figure takes a line of its own and shrinks to fit it.
const MAX_INLINE_CHARACTER_COUNT = 13

/** The dashboard's main figure, its change and its chart. */
export function HeroCard({ dashboard, onOpenReport }) {
  const { t } = useTranslation('dashboards')
  const { formatDate, formatValue } = useFormat()
  const { Chart, heroKey, isBalance } = DASHBOARDS[dashboard.name]
  const kpi = findKpi(dashboard, heroKey)
  const previousValue = formatValue(kpi.previousValue, kpi.type)
  const previousDate = formatDate(shiftDate(dashboard.startDate, -1))

  return (
    <ListCard>
      <Column gap="sm" style={styles.body}>
        <View accessible>
          <Text variant="label" color="textMuted">
            {t(`kpis.${heroKey}`, { date: formatDate(dashboard.endDate), context: dashboard.name })}
          </Text>
          <HeroFigure kpi={kpi} />
          <Text variant="caption" color="textMuted">
            {isBalance
              ? t('comparison.balance', { previousValue, previousDate })
              : t('comparison.period', { previousValue, count: dashboard.dayCount })}
          </Text>
        </View>
        <Chart
          dashboard={dashboard}
          kpi={kpi}
          label={t('chartLabel', { name: t(`names.${dashboard.name}`) })}
          onPress={onOpenReport}
        />
      </Column>
      <Touchable onPress={onOpenReport} style={styles.link}>
        <Text variant="strong" color="primary">
          {t('viewReport')}
        </Text>
        <Icon name="chevron-forward" size={18} color="primary" />
      </Touchable>
    </ListCard>
  )
}

function HeroFigure({ kpi }) {
  const text = useFormat().formatValue(kpi.value, kpi.type)
  const isInline = text.length * useWindowDimensions().fontScale <= MAX_INLINE_CHARACTER_COUNT
  const FigureText = isInline ? Text : Figure
  const change = calculateKpiChange(kpi)
  return (
    <Row gap="sm" isWrapping style={styles.figureRow}>
      <View style={!isInline && styles.fullWidth}>
        <FigureText variant="hero" color={getKpiColor(kpi)}>
          {text}
        </FigureText>
      </View>
      {change && <ChangeIndicator change={change} isBadge />}
    </Row>
  )
}

const styles = StyleSheet.create({
  body: { padding: CARD_PADDING, paddingBottom: 10 },
  figureRow: { rowGap: 0 },
  fullWidth: { width: '100%' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_PADDING,
  },
})
