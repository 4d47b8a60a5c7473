import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipBar, Icon, MenuSheet, Row, Text } from '@/src/components/common'
import { TableView } from '@/src/components/reports/TableView'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { ALL_BOOKS } from '../useBookFilters'
import { STATEMENTS } from './statementDefinitions'
import { getRowName } from './statementRows'

const ICONS_BY_COLUMN = { total: 'business-outline', headOffice: 'briefcase-outline' }

/** A statement with a column for each POS. Pressing a row asks whose ledger to open. */
export function AggregatedStatement({ name, statement, emptyState, onRowPress }) {
  const { t } = useTranslation('statements')
  const { formatMoney, formatPercent } = useFormat()
  const styles = useStyles()
  const [menu, setMenu] = useState(null)

  function openMenu(row) {
    const [, ...amountColumns] = statement.data.columns
    const actions = amountColumns.map(({ key, label }) => ({
      icon: ICONS_BY_COLUMN[key] ?? 'storefront-outline',
      title: label ?? t(`columns:${key}`),
      value: formatMoney(row[key]),
      // Except for the total, a column's key is the `book` that it shows.
      onPress: () => onRowPress(row, key === 'total' ? ALL_BOOKS : key),
    }))
    setMenu({ title: getRowName(row) ?? formatPercent(row.taxPercent), actions })
  }

  return (
    <>
      <ChipBar
        options={Object.keys(STATEMENTS).map((value) => ({ value, label: t(`names.${value}`) }))}
        value={name}
        onChange={(value) => router.setParams({ name: value })}
      />
      <Row gap="sm" style={styles.hint}>
        <Icon name="information-circle-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.hintText}>
          {t('aggregatedHint', { context: name })}
        </Text>
      </Row>
      <TableView
        key={name}
        query={statement}
        emptyState={emptyState}
        formatRowLabel={getRowName}
        isRowStrong={(row) => row.isTotal}
        isRowPressable={(row) => Boolean(onRowPress) && !row.isTotal}
        onRowPress={openMenu}
      />
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  hint: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  hintText: { flex: 1 },
}))
