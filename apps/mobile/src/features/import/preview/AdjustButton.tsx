import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../../components/Button'
import { Sheet } from '../../../components/Sheet'
import { spacing } from '../../../theme'
import { LayoutFields } from './LayoutFields'
import { LayoutSummary } from './LayoutSummary'
import type { Preview } from './use-preview'

/** Opens the layout sheet. A list file or link has no layout, and so no button. */
export function AdjustButton({ preview }: { preview: Preview }): JSX.Element | null {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(preview.items.length === 0)
  const closeSheet = (): void => setIsSheetVisible(false)

  if (!preview.textDetails) return null
  return (
    <>
      <Button
        variant="text"
        icon={SlidersHorizontal}
        label={t('import.adjust.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <Sheet
        isFullHeight
        isVisible={isSheetVisible}
        title={t('import.adjust.title')}
        onDismiss={closeSheet}
      >
        <View style={styles.content}>
          <LayoutSummary wordList={preview} />
          <LayoutFields details={preview.textDetails} onChange={preview.adjustLayout} />
          <Button label={t('common.done')} onPress={closeSheet} style={styles.doneButton} />
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  // Aligns the label, not the touch target, with the edge of the card.
  button: { marginRight: -spacing.md },
  doneButton: { marginTop: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
})
