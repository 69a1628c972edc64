import type { TextDetails } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Notice } from '../../../components/Notice'
import { spacing } from '../../../theme'

export function OmissionNotices({ details }: { details: TextDetails }): JSX.Element {
  const { t } = useTranslation()
  const { layout, columns, headerNames } = details
  const unusedColumns = columns.filter(
    ({ index }) => index !== layout.promptColumnIndex && index !== layout.answerColumnIndex,
  )

  return (
    <View style={styles.notices}>
      {headerNames.length > 0 && (
        <Notice
          tone="neutral"
          title={t('import.preview.headerLeftOut')}
          message={headerNames.join(' · ')}
        />
      )}
      {unusedColumns.length > 0 && (
        <Notice
          tone="neutral"
          title={t('import.preview.columnsLeftOut', { count: unusedColumns.length })}
          message={unusedColumns.map(({ label }) => label).join(' · ')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ notices: { gap: spacing.md, marginTop: spacing.md } })
