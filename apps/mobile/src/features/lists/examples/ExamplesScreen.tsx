import { EXAMPLE_LISTS, type WordListContent } from '@tallyword/core'
import { createWordLists, type WordListSummary } from '@tallyword/database'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { QueryScreen } from '../../../components/QueryScreen'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { Text } from '../../../components/Text'
import { goBack } from '../../../navigation/go-back'
import { useWordListMutation, useWordListSummaries } from '../queries'
import { ExampleCard } from './ExampleCard'

function findMissingExamples(lists: WordListSummary[]): WordListContent[] {
  return EXAMPLE_LISTS.filter(
    ({ title }) => !lists.some((list) => list.source === 'example' && list.title === title),
  )
}

export function ExamplesScreen(): JSX.Element {
  const { t } = useTranslation()
  const listsQuery = useWordListSummaries()
  const creation = useWordListMutation(createWordLists)

  function addExamples(examples: WordListContent[], onSuccess?: () => void): void {
    // Until the lists are refetched, an example that was just added still shows its Add button.
    if (listsQuery.isFetching) return
    creation.mutate(
      examples.map((example) => ({ ...example, source: 'example' })),
      { onSuccess },
    )
  }

  return (
    <QueryScreen query={listsQuery}>
      {(lists) => {
        const missingExamples = findMissingExamples(lists)
        return (
          <ScrollScreen
            header={<ScreenHeader title={t('lists.examples.title')} />}
            footer={
              missingExamples.length === EXAMPLE_LISTS.length ? (
                <Button
                  label={t('lists.examples.addAll', { count: missingExamples.length })}
                  onPress={() => addExamples(missingExamples, goBack)}
                />
              ) : (
                <Button label={t('common.done')} onPress={goBack} />
              )
            }
          >
            <Text color="onSurfaceVariant">{t('lists.examples.introduction')}</Text>
            {EXAMPLE_LISTS.map((example) => (
              <ExampleCard
                key={example.title}
                example={example}
                isAdded={!missingExamples.includes(example)}
                onAdd={() => addExamples([example])}
              />
            ))}
          </ScrollScreen>
        )
      }}
    </QueryScreen>
  )
}
