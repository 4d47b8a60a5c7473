import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  DateRangeFilter,
  Header,
  Icon,
  ListCard,
  ListRow,
  PosFilter,
  Row,
  Screen,
  ScreenContent,
  Section,
  SegmentedControl,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useDateRange } from '@/src/hooks/useDateRange'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { buildListSections, buildReportSections } from './exportSections'
import { ExportSheet } from './ExportSheet'

const SECTION_BUILDERS_BY_TAB = { lists: buildListSections, reports: buildReportSections }
const TABS = Object.keys(SECTION_BUILDERS_BY_TAB)

export function ExportScreen() {
  const { t } = useTranslation('exports')
  const session = useSession()
  const range = useDateRange('exportRange', 'thisMonth')
  const filters = { from: range.from, to: range.to, posId: usePosFilter().posId }
  const [tab, setTab] = useState('lists')
  const [selectedItem, setSelectedItem] = useState(null)
  const sections = SECTION_BUILDERS_BY_TAB[tab](filters, session)

  const header = (
    <Header title={t('title')}>
      <Row gap="sm" isWrapping>
        <DateRangeFilter range={range} />
        <PosFilter />
      </Row>
    </Header>
  )
  return (
    <Screen header={header}>
      <ScreenContent>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {sections.map(({ name, items }) => (
          <Section key={name} title={t(`sections.${name}`)}>
            <ListCard>
              {items.map(({ request, ...row }) => (
                <ListRow
                  key={row.title}
                  trailing={<Icon name="share-outline" color="textMuted" />}
                  onPress={() => setSelectedItem({ title: row.title, ...request })}
                  {...row}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScreenContent>
      {selectedItem && <ExportSheet {...selectedItem} onClose={() => setSelectedItem(null)} />}
    </Screen>
  )
}
