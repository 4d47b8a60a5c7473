import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/src/components/common'
import { radius, spacing } from '@/src/config/theme'
import { useServices } from '@/src/context/ServicesContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { fitRegion, isInRegion } from '@/src/utils/geography'

const NO_LINES = []
// A pin covers more of a small map, which therefore needs wider margins.
const SPAN_FACTORS = { full: 1.3, preview: 2 }

/**
 * A map that shows all `coordinates`, by default those of its pins. It moves only when one leaves
 * the fitted region, so a new ping does not undo the user's zoom. `isPreview` ignores touches.
 */
export function FittedMap({
  pins,
  lines = NO_LINES,
  coordinates = pins.map((pin) => pin.coordinate),
  isPreview,
  style,
}) {
  const { t } = useTranslation('tracking')
  const styles = useStyles()
  const { map } = useServices()
  const getRegion = () => fitRegion(coordinates, SPAN_FACTORS[isPreview ? 'preview' : 'full'])
  const [region, setRegion] = useState(getRegion)
  const fitMap = () => setRegion(getRegion())
  if (!coordinates.every((coordinate) => isInRegion(coordinate, region))) fitMap()

  return (
    <View aria-hidden={isPreview} style={[styles.map, isPreview && styles.preview, style]}>
      <map.MapView region={region} pins={pins} lines={lines} />
      {!isPreview && (
        <View style={styles.fitButton}>
          <IconButton icon="scan-outline" size={20} label={t('map.fit')} onPress={fitMap} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  map: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.neutralSoft },
  preview: { pointerEvents: 'none' },
  fitButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
}))
