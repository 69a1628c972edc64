import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useDependencies } from '../platform/dependencies'
import type { SharedFile } from '../platform/sharing'

interface ShareSheet {
  shareText: (text: string) => void
  shareFile: (file: SharedFile) => void
}

/** Opens the system share sheet, and shows a toast if that fails. */
export function useShareSheet(): ShareSheet {
  const { t } = useTranslation()
  const { sharing } = useDependencies()
  const { mutate: shareContent } = useMutation({
    mutationFn: (content: string | SharedFile) =>
      typeof content === 'string' ? sharing.shareText(content) : sharing.shareFile(content),
    meta: { errorMessage: t('common.shareError') },
  })
  return { shareText: shareContent, shareFile: shareContent }
}
