import type { WordListContent } from '@tallyword/core'
import Check from 'lucide-react-native/icons/check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../../components/Button'
import { Card } from '../../../components/Card'
import { Pill } from '../../../components/Pill'
import { Text } from '../../../components/Text'
import { sizes } from '../../../theme'
import { ListHeading } from '../ListHeading'

const PREVIEW_ITEM_COUNT = 6

interface ExampleCardProps {
  example: WordListContent
  isAdded: boolean
  onAdd: () => void
}

export function ExampleCard({ example, isAdded, onAdd }: ExampleCardProps): JSX.Element {
  const { t } = useTranslation()
  const previewText = example.items
    .slice(0, PREVIEW_ITEM_COUNT)
    .map(({ prompt, answer }) => t('lists.wordPair', { prompt, answer }))
    .join(' · ')
  return (
    <Card>
      <ListHeading list={example} itemCount={example.items.length}>
        <View style={styles.action}>
          {isAdded ? (
            <Pill tone="success" icon={Check} label={t('lists.examples.added')} />
          ) : (
            <Button
              variant="tonal"
              label={t('lists.examples.add')}
              accessibilityLabel={t('lists.examples.addList', { title: example.title })}
              onPress={onAdd}
              style={styles.addButton}
            />
          )}
        </View>
      </ListHeading>
      <Text variant="caption" numberOfLines={1}>
        {previewText}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  // One width for the button and the pill, so that adding a list does not rewrap its title.
  action: { minWidth: 86, alignItems: 'flex-end' },
  addButton: { minHeight: sizes.touchTarget, alignSelf: 'stretch' },
})
