import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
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
import { useLongFigureCheck } from './useLongFigureCheck'

/** The dashboard's main figure, its change and its chart. */
export function HeroCard({ dashboard, onOpenReport }) {
  const { t } = useTranslation('dashboards')
  const { formatDate, formatValue } = useFormat()
  const { Chart, heroKey, isBalance } = DASHBOARDS[dashboard.name]
  const kpi = findKpi(dashboard, heroKey)
  const label = t(`kpis.${heroKey}`, {
    date: formatDate(dashboard.endDate),
    context: dashboard.name,
  })
  const previousValue = formatValue(kpi.previousValue, kpi.type)
  const previousDate = formatDate(shiftDate(dashboard.startDate, -1))

  return (
    <ListCard>
      <Column gap="sm" style={styles.body}>
        <View accessible>
          <HeroFigure label={label} kpi={kpi} />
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

/** The change sits beside the figure, or beside the label when the figure fills its line. */
function HeroFigure({ label, kpi }) {
  const { formatValue } = useFormat()
  const isLong = useLongFigureCheck()(kpi)
  const change = calculateKpiChange(kpi)
  const badge = change && <ChangeIndicator change={change} isBadge />
  const figureProps = {
    variant: 'hero',
    color: getKpiColor(kpi),
    children: formatValue(kpi.value, kpi.type),
  }
  return (
    <>
      <Row justify="space-between">
        <Text variant="label" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {isLong && badge}
      </Row>
      {isLong ? (
        <Figure {...figureProps} />
      ) : (
        <Row gap="sm" isWrapping style={styles.figureRow}>
          <Text {...figureProps} />
          {badge}
        </Row>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  body: { padding: CARD_PADDING, paddingBottom: 10 },
  figureRow: { rowGap: 0 },
  label: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_PADDING,
  },
})
