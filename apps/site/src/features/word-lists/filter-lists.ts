import { foldForSearch, getLanguageName, LANGUAGES, type WordListContent } from '@tallyword/core'

export interface ListFilter {
  query: string
  languageCode: string | null
}

function getLanguageCodes(list: WordListContent): string[] {
  return [list.promptLang, list.answerLang]
}

function getSearchText(list: WordListContent): string {
  const languageNames = LANGUAGES.filter(({ code }) =>
    getLanguageCodes(list).includes(code),
  ).flatMap((language) => [language.englishName, language.nativeName])
  return foldForSearch([list.title, ...languageNames].join(' '))
}

/** Keeps the lists whose title or language names contain every word of `query`. */
export function filterLists(
  lists: readonly WordListContent[],
  { query, languageCode }: ListFilter,
): WordListContent[] {
  const queryWords = foldForSearch(query).split(/\s+/)
  return lists
    .filter((list) => !languageCode || getLanguageCodes(list).includes(languageCode))
    .filter((list) => queryWords.every((word) => getSearchText(list).includes(word)))
}

export function getLanguageOptions(
  lists: readonly WordListContent[],
): { value: string; label: string }[] {
  return [...new Set(lists.flatMap(getLanguageCodes))]
    .map((code) => ({ value: code, label: getLanguageName(code) }))
    .sort((first, second) => first.label.localeCompare(second.label))
}
