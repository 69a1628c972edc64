import { EXAMPLE_LISTS } from '@tallyword/core'

import { renderPage } from '../../render-page'
import { parseSubmittedList } from './submitted-list'
import { WordListsPage } from './WordListsPage'

const submittedFiles = import.meta.glob<string>('/lists/*', {
  query: '?raw',
  import: 'default',
  eager: true,
})
const submittedLists = Object.entries(submittedFiles).map(([path, text]) =>
  parseSubmittedList(path, text),
)

renderPage('wordLists', <WordListsPage lists={[...EXAMPLE_LISTS, ...submittedLists]} />)
