import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ChipBar, MenuSheet } from '@/src/components/common'
import { TableView } from '@/src/components/reports/TableView'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { ALL_BOOKS } from '../useBookFilters'
import { STATEMENTS } from './statementDefinitions'
import { getRowName } from './statementRows'

const ICONS_BY_COLUMN = { total: 'business-outline', headOffice: 'briefcase-outline' }

/** A statement with a column for each POS. Pressing a row asks whose ledger to open. */
export function AggregatedStatement({ name, statement, emptyState, onRowPress }) {
  const { t } = useTranslation('statements')
  const { formatMoney, formatPercent } = useFormat()
  const [selectedRow, setSelectedRow] = useState(null)
  const options = Object.keys(STATEMENTS).map((value) => ({ value, label: t(`names.${value}`) }))

  // Except for the total, an amount column's key is the `book` that it shows.
  const toLedgerAction = ({ key, label }) => ({
    icon: ICONS_BY_COLUMN[key] ?? 'storefront-outline',
    title: label ?? t(`columns:${key}`),
    value: formatMoney(selectedRow[key]),
    onPress: () => onRowPress(selectedRow, key === 'total' ? ALL_BOOKS : key),
  })

  return (
    <>
      <View style={styles.chips}>
        <ChipBar
          options={options}
          value={name}
          onChange={(value) => router.setParams({ name: value })}
        />
      </View>
      <TableView
        key={name}
        query={statement}
        emptyState={emptyState}
        formatRowLabel={getRowName}
        isRowStrong={(row) => row.isTotal}
        isRowPressable={(row) => Boolean(onRowPress) && !row.isTotal}
        onRowPress={setSelectedRow}
      />
      {selectedRow && (
        <MenuSheet
          title={getRowName(selectedRow) ?? formatPercent(selectedRow.taxPercent)}
          actions={statement.data.columns.slice(1).map(toLedgerAction)}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ chips: { paddingBottom: spacing.sm } })
