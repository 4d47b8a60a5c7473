/**
 * The sections of the Export screen: `{ name, items }`. An item has the `title`, `subtitle`, `icon`
 * and `tone` of its row, and the `request` for its table. `filters` is `{ from, to, posId }`.
 */
import { DASHBOARDS, TONES_BY_GROUP } from '@/src/components/dashboards/dashboardDefinitions'
import { INSIGHTS } from '@/src/components/dashboards/insightDefinitions'
import { STATEMENTS } from '@/src/components/finance/statements/statementDefinitions'
import { i18n } from '@/src/locales/i18n'
import { LISTS_BY_SECTION } from './exportLists'

export function buildListSections({ from, to, posId }, session) {
  const buildItem = ([entity, { icon, tone, isCurrent, isBusinessWide }]) => ({
    title: i18n.t(`exports:lists.${entity}.title`),
    subtitle: i18n.t(`exports:lists.${entity}.subtitle`),
    icon,
    tone,
    request: {
      route: '/export/{entity}',
      path: { entity },
      query: { ...(!isCurrent && { from, to }), ...(!isBusinessWide && { posId }) },
    },
  })
  return Object.entries(LISTS_BY_SECTION).map(([name, lists]) => ({
    name,
    items: Object.entries(lists)
      .filter(([, { permission }]) => !permission || session.can(permission))
      .map(buildItem),
  }))
}

function buildStatementItems({ from, ...query }, business) {
  return Object.entries(STATEMENTS)
    .filter(([, { isFromDocuments }]) => isFromDocuments || business.financialMode)
    .map(([name, { icon, tone, isAsOfDate }]) => {
      const title = i18n.t(`statements:names.${name}`)
      return {
        title: query.groupBy ? i18n.t('exports:byStore', { title }) : title,
        icon,
        tone,
        request: { route: `/reports/${name}`, query: isAsOfDate ? query : { from, ...query } },
      }
    })
}

export function buildReportSections(filters, { business, posUnits }) {
  const { posId } = filters
  const buildRequest = (name) => ({ route: '/reports/{name}', path: { name }, query: filters })
  const hasSeveralUnits = !posId && posUnits.length > 1
  const aggregatedStatements = buildStatementItems({ ...filters, groupBy: 'pos' }, business)
  const reconciliation = {
    title: i18n.t('exports:reconciliation'),
    icon: 'checkmark-done-outline',
    tone: 'success',
    request: { route: '/reports/reconciliation', query: { posId } },
  }
  const dashboards = Object.entries(DASHBOARDS).map(([name, { icon, group }]) => ({
    title: i18n.t(`dashboards:names.${name}`),
    icon,
    tone: TONES_BY_GROUP[group],
    request: buildRequest(name),
  }))
  const insights = Object.entries(INSIGHTS).map(([name, { icon, tone }]) => ({
    title: i18n.t(`reports:evidence.${name}.title`),
    icon: icon ?? 'trending-up-outline',
    tone,
    request: buildRequest(name),
  }))
  return [
    { name: 'statements', items: [...buildStatementItems(filters, business), reconciliation] },
    ...(hasSeveralUnits ? [{ name: 'aggregated', items: aggregatedStatements }] : []),
    { name: 'dashboards', items: dashboards },
    { name: 'insights', items: insights },
  ]
}
