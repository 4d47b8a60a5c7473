import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { TimeBarChart } from '@/src/components/charts/TimeBarChart'
import { Card, IconButton, LabeledFigure, Row } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { describeSalesCounts } from '../salesCounts'
import { buildHourPoints } from './hourPoints'

export function TenderCard({ posId, day: { date, tendered, hours } }) {
  const { t } = useTranslation('pos')
  const { formatMoney } = useFormat()
  const openDocuments = () =>
    router.push({ pathname: '/documents', params: { posId, from: date, to: date } })

  return (
    <Card gap="sm">
      <Row align="flex-start">
        <LabeledFigure
          label={t('day.taken')}
          value={formatMoney(tendered.amount)}
          caption={describeSalesCounts(tendered)}
          isFlexible
        />
        <IconButton
          icon="receipt-outline"
          color="primary"
          label={t('day.documents')}
          onPress={openDocuments}
        />
      </Row>
      {hours.length > 0 && (
        <TimeBarChart
          label={t('day.byHour')}
          points={buildHourPoints(hours)}
          type="money"
          height={110}
          hasValueAxis={false}
        />
      )}
    </Card>
  )
}
