import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useReport } from '@/src/api/dashboards'
import {
  Banner,
  DateRangeFilter,
  EmptyState,
  Header,
  PosFilterPill,
  Row,
  Screen,
} from '@/src/components/common'
import { INSIGHTS } from '@/src/components/dashboards/insightDefinitions'
import { ShareTableAction } from '@/src/components/exports/ShareTableAction'
import { HomeRedirect } from '@/src/components/navigation/HomeRedirect'
import { spacing } from '@/src/config/theme'
import { buildRowRoute, hasRowRoute, ROW_KINDS_BY_REPORT } from './reportRoutes'
import { TableView } from './TableView'
import { useReportRange } from './useReportRange'
import { useRowLabel } from './useRowLabel'

/** The table of a dashboard, or the evidence of an insight. Its filters don't change Home's. */
export function ReportScreen() {
  const { name, ...params } = useLocalSearchParams()
  if (!Object.hasOwn(ROW_KINDS_BY_REPORT, name)) return <HomeRedirect />
  return <Report name={name} params={params} />
}

function Report({ name, params }) {
  const { t } = useTranslation('reports')
  const formatRowLabel = useRowLabel()
  const range = useReportRange(params)
  const [posId, setPosId] = useState(params.posId)
  const [sort, setSort] = useState(null)
  const insight = INSIGHTS[name]
  const title = insight ? t(`evidence.${name}.title`) : t(`dashboards:names.${name}`)
  const filters = { from: range.from, to: range.to, posId }
  const ordering = sort && { sort: sort.key, direction: sort.isDescending ? 'desc' : 'asc' }
  const request = { route: '/reports/{name}', path: { name }, query: { ...filters, ...ordering } }
  const report = useReport(request)

  function selectRange(selection) {
    // The sorted column may not exist in the new range: one day has hours in place of dates.
    setSort(null)
    range.selectRange(selection)
  }

  const header = (
    <Header title={title} actions={<ShareTableAction title={title} {...request} />}>
      <Row gap="sm" isWrapping>
        {!insight?.isAboutToday && <DateRangeFilter range={{ ...range, selectRange }} />}
        <PosFilterPill posId={posId} onSelect={setPosId} />
      </Row>
    </Header>
  )

  return (
    <Screen header={header}>
      {insight && (
        <View style={styles.note}>
          <Banner tone="info" message={t(`evidence.${name}.rule`)} />
        </View>
      )}
      <TableView
        query={report}
        sort={sort ?? { key: report.data?.sortKey, isDescending: report.data?.isDescending }}
        onSort={setSort}
        formatRowLabel={formatRowLabel}
        isRowPressable={hasRowRoute}
        onRowPress={(row) => router.push(buildRowRoute(ROW_KINDS_BY_REPORT[name], row, filters))}
        emptyState={
          <EmptyState icon="list-outline" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ note: { padding: spacing.md } })
