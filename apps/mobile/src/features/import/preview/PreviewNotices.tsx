import { countRequiredLists, MAX_LIST_ITEM_COUNT, type ImportedWordList } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Notice } from '../../../components/Notice'
import { spacing } from '../../../theme'
import { OmissionNotices } from './OmissionNotices'
import { SkippedLinesNotice } from './SkippedLinesNotice'

export function PreviewNotices({ wordList }: { wordList: ImportedWordList }): JSX.Element {
  const { t } = useTranslation()
  const { items, skippedLines, textDetails } = wordList
  const listCount = countRequiredLists(items.length)

  return (
    <View style={styles.notices}>
      {listCount === 0 && (
        <Notice
          tone="primary"
          title={t('import.problems.noWordsFound.title')}
          message={t('import.preview.noWords')}
        />
      )}
      {listCount > 1 && (
        <Notice
          tone="primary"
          title={t('import.preview.splitTitle')}
          message={t('import.preview.splitMessage', {
            count: listCount,
            maxCount: MAX_LIST_ITEM_COUNT,
          })}
        />
      )}
      {skippedLines.length > 0 && <SkippedLinesNotice skippedLines={skippedLines} />}
      {textDetails && <OmissionNotices details={textDetails} />}
    </View>
  )
}

const styles = StyleSheet.create({ notices: { gap: spacing.md, marginTop: spacing.md } })
