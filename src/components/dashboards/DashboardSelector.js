import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconCircle, Section, Sheet, Text, Touchable } from '@/src/components/common'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { DASHBOARDS, TONES_BY_GROUP } from './dashboardDefinitions'

export function DashboardSelector({ selectedName, onSelect, onClose }) {
  const { t } = useTranslation('dashboards')
  const styles = useStyles()

  function renderTile([name, { icon, group }]) {
    const isSelected = name === selectedName
    return (
      <View key={name} style={styles.cell}>
        <Touchable
          aria-selected={isSelected}
          onPress={() => {
            onClose()
            onSelect(name)
          }}
          style={[styles.tile, isSelected && styles.selected]}
        >
          <IconCircle icon={icon} tone={TONES_BY_GROUP[group]} size={36} />
          <Text variant="captionStrong" style={styles.name}>
            {t(`names.${name}`)}
          </Text>
        </Touchable>
      </View>
    )
  }

  return (
    <Sheet title={t('selector')} onClose={onClose}>
      {Object.keys(TONES_BY_GROUP).map((group) => (
        <Section key={group} title={t(`groups.${group}`)}>
          <View style={styles.grid}>
            {Object.entries(DASHBOARDS)
              .filter(([, dashboard]) => dashboard.group === group)
              .map(renderTile)}
          </View>
        </Section>
      ))}
    </Sheet>
  )
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 9,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { padding: 8, borderWidth: 2, borderColor: colors.primary },
  name: { flex: 1 },
}))
