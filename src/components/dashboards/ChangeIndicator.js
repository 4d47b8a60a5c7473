import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge, Icon, Row, Text } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'

const ICONS_BY_DIRECTION = { up: 'arrow-up', down: 'arrow-down' }
const MAX_SHOWN_PERCENT = 999

/** Shows a result of `calculateKpiChange`. The arrow gives the direction without the colour. */
export function ChangeIndicator({ change: { direction, tone, points, percent }, isBadge }) {
  const { t } = useTranslation('dashboards')
  const { formatPercent, formatQuantity } = useFormat()
  const icon = ICONS_BY_DIRECTION[direction]

  function formatSize() {
    if (direction === 'flat') return t('change.none')
    if (points) return t('change.points', { size: formatQuantity(points) })
    if (!percent) return t('change.fromZero')
    if (Number(percent) <= MAX_SHOWN_PERCENT) return formatPercent(percent, 1)
    return t('change.over', { size: formatPercent(MAX_SHOWN_PERCENT) })
  }

  const text = formatSize()
  return (
    <View accessible aria-label={icon ? t(`change.${direction}`, { size: text }) : text}>
      {isBadge ? (
        <Badge label={text} icon={icon} tone={tone} />
      ) : (
        <Row gap="xs">
          {icon && <Icon name={icon} size={13} color={tone} />}
          <Text variant="captionStrong" color={tone}>
            {text}
          </Text>
        </Row>
      )}
    </View>
  )
}
