import { View } from 'react-native'
import { Text } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'

/** A small drawing of a spreadsheet, with as many of `headings` as `rows` have cells. */
export function SheetIllustration({ headings, rows }) {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.sheet}>
      <SheetRow rowNumber={1} texts={headings.slice(0, rows[0].length)} isHeader />
      {rows.map((texts, index) => (
        <SheetRow key={index} rowNumber={index + 2} texts={texts} />
      ))}
    </View>
  )
}

function SheetRow({ rowNumber, texts, isHeader }) {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <View style={styles.rowNumber}>
        <Text variant="badge" color="textMuted" allowFontScaling={false}>
          {rowNumber}
        </Text>
      </View>
      {texts.map((text, index) => (
        <View
          key={index}
          style={[styles.cell, index === 0 && styles.firstCell, isHeader && styles.headerCell]}
        >
          <Text
            variant={isHeader ? 'captionStrong' : 'caption'}
            color={isHeader ? 'primary' : 'text'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  // The background shows through the gaps as grid lines.
  sheet: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.border,
  },
  row: { flexDirection: 'row', gap: 1 },
  rowNumber: {
    width: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
  cell: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    backgroundColor: colors.card,
  },
  firstCell: { flex: 1.3 },
  headerCell: { backgroundColor: colors.primarySoft },
}))
