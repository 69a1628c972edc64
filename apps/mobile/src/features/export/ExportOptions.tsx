import { serializePlainText, type WordListContent } from '@tallyword/core'
import FileText from 'lucide-react-native/icons/file-text'
import Globe from 'lucide-react-native/icons/globe'
import Layers from 'lucide-react-native/icons/layers'
import Link from 'lucide-react-native/icons/link'
import TextAlignStart from 'lucide-react-native/icons/text-align-start'
import { useMemo, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../components/ActionRow'
import { useShareSheet } from '../../hooks/use-share-sheet'
import { useDependencies } from '../../platform/dependencies'
import { createSharedFile } from '../../platform/shared-file'
import { createListFile } from './list-file'
import { createSendableLink, exceedsMessageLimit } from './size-limits'

interface ExportOptionsProps {
  content: WordListContent
  /** Called for every option, before its own action. */
  onSelect: () => void
  onSubmitList: () => void
}

export function ExportOptions({
  content,
  onSelect,
  onSubmitList,
}: ExportOptionsProps): JSX.Element {
  const { t } = useTranslation()
  const { siteUrl } = useDependencies().siteAddresses
  const { shareText, shareFile } = useShareSheet()
  const link = useMemo(() => createSendableLink(content, siteUrl), [content, siteUrl])
  const isMessageTooLong = exceedsMessageLimit(content)

  function selectOption(runAction: () => void): void {
    onSelect()
    runAction()
  }

  function shareTextFile(): void {
    const text = serializePlainText(content)
    shareFile(createSharedFile({ title: content.title, extension: 'txt', text }))
  }

  return (
    <>
      <ActionRow
        icon={TextAlignStart}
        title={t('export.plainText.title')}
        description={t(`export.plainText.${isMessageTooLong ? 'tooLong' : 'description'}`)}
        isDisabled={isMessageTooLong}
        onPress={() => selectOption(() => shareText(serializePlainText(content)))}
      />
      <ActionRow
        icon={FileText}
        title={t('export.textFile.title')}
        description={t('export.textFile.description')}
        onPress={() => selectOption(shareTextFile)}
      />
      <ActionRow
        icon={Layers}
        title={t('export.listFile.title')}
        description={t('export.listFile.description')}
        onPress={() => selectOption(() => shareFile(createListFile(content)))}
      />
      <ActionRow
        icon={Link}
        tone="success"
        title={t('export.link.title')}
        description={t(`export.link.${link ? 'description' : 'tooLong'}`)}
        isDisabled={!link}
        onPress={() => link && selectOption(() => shareText(link))}
      />
      <ActionRow
        icon={Globe}
        tone="warning"
        title={t('export.submission.title')}
        description={t('export.submission.description')}
        onPress={() => selectOption(onSubmitList)}
      />
    </>
  )
}
