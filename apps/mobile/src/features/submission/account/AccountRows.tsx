import type { SendingAccount } from '@tallyword/core'
import AtSign from 'lucide-react-native/icons/at-sign'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../../components/ActionRow'
import { ConfirmDialog } from '../../../components/ConfirmDialog'
import { RowContent } from '../../../components/RowContent'
import { RowGroup } from '../../../components/RowGroup'
import { useDeleteSendingAccount } from '../queries'

interface AccountRowsProps {
  account: SendingAccount
  onEdit: () => void
}

export function AccountRows({ account, onEdit }: AccountRowsProps): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.account' })
  const [isConfirming, setIsConfirming] = useState(false)
  const { mutate: deleteAccount } = useDeleteSendingAccount()
  const { senderAddress, host, port } = account

  return (
    <>
      <RowGroup>
        <RowContent
          icon={AtSign}
          tone="warning"
          title={senderAddress}
          description={t('server', { host, port })}
        />
        <ActionRow icon={Pencil} title={t('change')} onPress={onEdit} />
        <ActionRow
          icon={Trash}
          tone="error"
          title={t('remove.action')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        onConfirm={() => {
          setIsConfirming(false)
          deleteAccount()
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
