import type { BottomTabBarProps } from 'expo-router/js-tabs'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Layers from 'lucide-react-native/icons/layers'
import Settings from 'lucide-react-native/icons/settings'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useColors } from '../theme'
import { TabButton } from './TabButton'

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.lists', icon: Layers },
  { routeName: 'teacher', labelKey: 'common.tabs.teacher', icon: GraduationCap },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const

export function TabBar({ state, navigation, insets }: BottomTabBarProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <TabButton
          key={routeName}
          icon={icon}
          label={t(labelKey)}
          isSelected={state.routes[state.index]?.name === routeName}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
})
