import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/src/components/common'
import { canOpenTab } from '@/src/config/permissions'
import { fonts } from '@/src/config/theme'
import { useSession } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'

const TAB_BAR_HEIGHT = 60
const ICONS_BY_TAB = {
  index: 'home',
  operations: 'swap-horizontal',
  people: 'people',
  finance: 'wallet',
  more: 'grid',
  sell: 'cart',
  me: 'person-circle',
}

export function TabsLayout() {
  const { t } = useTranslation()
  const colors = useColors()
  const { role } = useSession().member
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: fonts.semibold,
      fontWeight: 'normal',
      fontSize: 11,
      lineHeight: 15,
    },
    tabBarStyle: {
      height,
      paddingTop: 2,
      backgroundColor: colors.card,
      borderTopColor: colors.border,
    },
  }

  return (
    <Tabs screenOptions={screenOptions}>
      {Object.entries(ICONS_BY_TAB).map(([name, icon]) => (
        <Tabs.Protected key={name} guard={canOpenTab(role, name)}>
          <Tabs.Screen
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'primary' : 'textMuted'}
                />
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  )
}
