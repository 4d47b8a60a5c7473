import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { goBack } from '@/src/utils/navigation'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

const NAVIGATION_ICONS = { back: 'chevron-back', close: 'close' }

/**
 * The brand header. `navigation` is 'back', 'close' or 'none' (a tab). `actions` sit on the right,
 * and `children`, such as a search field or a row of pills, below the title.
 */
export function Header({
  title,
  subtitle,
  navigation = 'back',
  onNavigate = goBack,
  onTitlePress,
  actions,
  children,
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  const paddingTop = useSafeAreaInsets().top + spacing.sm
  const TitleContainer = onTitlePress ? Touchable : View
  return (
    <View style={[styles.header, { paddingTop }]}>
      <Row gap="xs">
        {navigation !== 'none' && (
          <View style={styles.navigation}>
            <IconButton
              icon={NAVIGATION_ICONS[navigation]}
              label={t(navigation)}
              color="onHeader"
              onPress={onNavigate}
            />
          </View>
        )}
        <TitleContainer onPress={onTitlePress} style={styles.titles}>
          <Row gap="xs">
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {title}
            </Text>
            {onTitlePress && <Icon name="chevron-down" size={18} color="onHeader" />}
          </Row>
          {subtitle ? (
            <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </TitleContainer>
        {actions && (
          <Row gap="sm" style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  )
}

/** An action on the right of the header: an `icon`, or else its `label` as text. */
export function HeaderAction({ icon, label, ...props }) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      {icon ? (
        <Icon name={icon} size={24} color="onHeader" />
      ) : (
        <Text variant="strong" color="onHeader">
          {label}
        </Text>
      )}
    </Touchable>
  )
}

/** A filter in the header that opens a sheet. */
export function HeaderPill({ icon, label, onPress }) {
  const styles = useStyles()
  const Container = onPress ? Touchable : View
  return (
    <Container onPress={onPress} style={styles.pillTouchArea}>
      <View style={styles.pill}>
        <Icon name={icon} size={16} color="onHeader" />
        <Text variant="captionStrong" color="onHeader" numberOfLines={1} style={styles.shrinking}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-down" size={14} color="onHeader" />}
      </View>
    </Container>
  )
}

const useStyles = createStylesHook((colors) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  navigation: { marginLeft: -spacing.md },
  titles: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
  actions: { maxWidth: '55%' },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  controls: { gap: spacing.xs, paddingVertical: spacing.xs },
  pillTouchArea: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
}))
