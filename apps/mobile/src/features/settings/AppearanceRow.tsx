import type { Settings } from '@tallyword/database'
import Moon from 'lucide-react-native/icons/moon'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Sun from 'lucide-react-native/icons/sun'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../components/ActionRow'
import { ChoiceRow } from '../../components/ChoiceRow'
import { Sheet } from '../../components/Sheet'

const APPEARANCE_OPTIONS = [
  { appearance: 'system', icon: Smartphone },
  { appearance: 'light', icon: Sun },
  { appearance: 'dark', icon: Moon },
] as const

interface AppearanceRowProps {
  value: Settings['appearance']
  onChange: (appearance: Settings['appearance']) => void
}

export function AppearanceRow({ value, onChange }: AppearanceRowProps): JSX.Element {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <ActionRow
        icon={SunMoon}
        tone="success"
        title={t('settings.appearance')}
        description={t(`settings.appearanceOptions.${value}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('settings.appearance')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {APPEARANCE_OPTIONS.map(({ appearance, icon }) => (
          <ChoiceRow
            key={appearance}
            role="radio"
            icon={icon}
            title={t(`settings.appearanceOptions.${appearance}`)}
            isChecked={appearance === value}
            onPress={() => {
              setIsSheetVisible(false)
              onChange(appearance)
            }}
          />
        ))}
      </Sheet>
    </>
  )
}
