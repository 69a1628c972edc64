import Constants from 'expo-constants'
import ExternalLink from 'lucide-react-native/icons/external-link'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../components/ActionRow'
import { MatchingOptionRows } from '../../components/MatchingOptionRows'
import { RowGroup } from '../../components/RowGroup'
import { ScrollScreen } from '../../components/ScrollScreen'
import { Section } from '../../components/Section'
import { TabHeader } from '../../components/TabHeader'
import { Text } from '../../components/Text'
import { useOpenSitePage } from '../../hooks/use-open-site-page'
import { ClassTestSettingsRows } from '../submission/ClassTestSettingsRows'
import { AppearanceRow } from './AppearanceRow'
import { useSaveSettings, useSettings } from './queries'

export function SettingsScreen(): JSX.Element {
  const { t } = useTranslation()
  const settings = useSettings()
  const { mutate: saveSettings } = useSaveSettings()
  const openSitePage = useOpenSitePage()
  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.settings')} />}>
      <Section title={t('settings.matchingSection')}>
        <MatchingOptionRows
          value={settings.matchingOptions}
          onChange={(matchingOptions) => saveSettings({ ...settings, matchingOptions })}
        />
      </Section>
      <Section title={t('settings.classTestSection')}>
        <ClassTestSettingsRows />
      </Section>
      <Section title={t('settings.appSection')}>
        <RowGroup>
          <AppearanceRow
            value={settings.appearance}
            onChange={(appearance) => saveSettings({ ...settings, appearance })}
          />
          <ActionRow
            icon={LifeBuoy}
            tone="success"
            title={t('settings.help')}
            description={t('settings.helpDescription')}
            trailingIcon={ExternalLink}
            onPress={() => openSitePage('help')}
          />
        </RowGroup>
      </Section>
      <Text variant="caption" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  )
}
