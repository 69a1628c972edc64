import Server from 'lucide-react-native/icons/server'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../../components/ActionRow'
import { ChoiceRow } from '../../../components/ChoiceRow'
import { RowGroup } from '../../../components/RowGroup'
import { Sheet } from '../../../components/Sheet'

const PRESETS = [
  { name: 'Gmail', host: 'smtp.gmail.com', hint: 'appPassword' },
  { name: 'Fastmail', host: 'smtp.fastmail.com', hint: 'appPassword' },
  { name: 'Brevo', host: 'smtp-relay.brevo.com', hint: 'smtpKey' },
] as const

interface ProviderRowProps {
  host: string
  onSelect: (host: string) => void
}

export function ProviderRow({ host, onSelect }: ProviderRowProps): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.account' })
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const otherProvider = { name: t('otherProvider'), host: '', hint: 'other' } as const
  const selectedProvider = PRESETS.find((preset) => preset.host === host) ?? otherProvider

  return (
    <>
      <RowGroup>
        <ActionRow
          icon={Server}
          title={t('provider')}
          description={host ? selectedProvider.name : t('chooseProvider')}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={t('provider')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {[...PRESETS, otherProvider].map((provider) => (
          <ChoiceRow
            key={provider.name}
            role="radio"
            title={provider.name}
            description={t(`providerHint.${provider.hint}`)}
            isChecked={provider === selectedProvider}
            onPress={() => {
              setIsSheetVisible(false)
              if (provider !== selectedProvider) onSelect(provider.host)
            }}
          />
        ))}
      </Sheet>
    </>
  )
}
