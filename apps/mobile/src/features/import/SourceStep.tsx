import { isBlankText } from '@tallyword/core'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileText from 'lucide-react-native/icons/file-text'
import Globe from 'lucide-react-native/icons/globe'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ActionRow } from '../../components/ActionRow'
import { Button } from '../../components/Button'
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog'
import { RowGroup } from '../../components/RowGroup'
import { ScrollScreen } from '../../components/ScrollScreen'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { TextField, VERBATIM_INPUT_PROPS } from '../../components/TextField'
import { useOpenSitePage } from '../../hooks/use-open-site-page'
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard'
import { ImportHeader } from './ImportHeader'
import { readClipboard, readPickedFile } from './read-input'
import type { InputReader } from './use-import-flow'

interface SourceStepProps {
  typedText: string
  onChangeTypedText: (text: string) => void
  onRead: (readInput: InputReader) => void
}

export function SourceStep({ typedText, onChangeTypedText, onRead }: SourceStepProps): JSX.Element {
  const { t } = useTranslation()
  const openSitePage = useOpenSitePage()
  const hasTypedText = !isBlankText(typedText)
  const guard = useUnsavedChangesGuard(hasTypedText)

  const footer = (
    <Button
      label={t('import.start.preview')}
      isDisabled={!hasTypedText}
      onPress={() => onRead(() => ({ content: typedText }))}
    />
  )
  return (
    <ScrollScreen header={<ImportHeader />} footer={footer}>
      <Text color="onSurfaceVariant">{t('import.start.intro')}</Text>
      <RowGroup>
        <ActionRow
          icon={FileText}
          title={t('import.start.file.title')}
          description={t('import.start.file.description')}
          onPress={() => onRead(readPickedFile)}
        />
        <ActionRow
          icon={ClipboardPaste}
          tone="success"
          title={t('import.start.paste.title')}
          description={t('import.start.paste.description')}
          onPress={() => onRead(readClipboard)}
        />
        <ActionRow
          icon={Globe}
          tone="warning"
          title={t('import.start.browse.title')}
          description={t('import.start.browse.description')}
          onPress={() => openSitePage('wordLists')}
        />
      </RowGroup>
      <Section title={t('import.start.textLabel')}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          multiline
          isLabelHidden
          label={t('import.start.textLabel')}
          placeholder={t('import.start.textPlaceholder')}
          helperText={t('import.start.textHint')}
          value={typedText}
          onChangeText={onChangeTypedText}
          style={styles.textArea}
        />
      </Section>
      <DiscardChangesDialog guard={guard} />
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({ textArea: { height: 160, textAlignVertical: 'top' } })
