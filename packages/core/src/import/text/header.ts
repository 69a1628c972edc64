import { LANGUAGES } from '../../word-list'
import { TRANSLATED_LANGUAGE_NAMES } from './language-names'
import { countFilledCells, type Row } from './rows'

/** What a column name stands for: one side of a pair, or a language. */
interface ColumnMeaning {
  side?: 'prompt' | 'answer'
  languageCode?: string
}

export interface Header {
  row: Row
  /** By column index. Undefined for a name that is not known. */
  meanings: (ColumnMeaning | undefined)[]
}

// A word and its translations are on the same side, so a pair such as `word;ord` is no header.
const PROMPT_NAMES = `prompt term terms front question questions word words phrase expression source
  vocabulary abbreviation ord begrep uttrykk glose gloser forside spørsmål forkortelse wort begriff
  vokabel vorderseite frage abkürzung palabra término frase anverso pregunta abreviatura
  medical prefix suffix fagord faguttrykk fachbegriff`
const ANSWER_NAMES = `answer answers definition definitions back translation translations meaning
  meanings target explanation svar definisjon bakside oversettelse betydning forklaring antwort
  rückseite übersetzung bedeutung erklärung respuesta definición reverso traducción significado
  description beskrivelse beschreibung descripción`

const MAX_NAME_LENGTH = 40
const PARENTHESIZED_TEXT = /\(.*\)/
// Includes the e that replaces an umlaut, as in `Uebersetzung`.
const ACCENT = /[\u0300-\u036F]|(?<=[aou])e/g
const WORD = /[\p{L}\p{M}]+/gu

const MEANINGS_BY_NAME = new Map([
  ...createEntries(PROMPT_NAMES, { side: 'prompt' }),
  ...createEntries(ANSWER_NAMES, { side: 'answer' }),
  ...LANGUAGES.flatMap(({ code, englishName, nativeName }) => {
    const names = [englishName, nativeName, ...(TRANSLATED_LANGUAGE_NAMES[code] ?? [])]
    return createEntries(names.join(' '), { languageCode: code })
  }),
])

function createEntries(names: string, meaning: ColumnMeaning): [string, ColumnMeaning][] {
  return splitWords(names).map((name) => [name, meaning])
}

function splitWords(text: string): string[] {
  return text.toLowerCase().normalize('NFD').replace(ACCENT, '').match(WORD) ?? []
}

/** Knows `Term` and `Norsk (bokmål)`, and names made of known words such as `English word`. */
function findColumnMeaning(name: string): ColumnMeaning | undefined {
  if (name.trim().length > MAX_NAME_LENGTH) return undefined
  const words = splitWords(name.replace(PARENTHESIZED_TEXT, ''))
  const meanings = words.map((word) => MEANINGS_BY_NAME.get(word))
  if (meanings.includes(undefined)) return undefined
  return meanings.find((meaning) => meaning?.languageCode) ?? meanings.at(-1)
}

function findLanguageCodeMeaning(name: string): ColumnMeaning | undefined {
  // `No`, in mixed case, names a column of row numbers.
  const language = LANGUAGES.find(({ code }) => [code, code.toUpperCase()].includes(name.trim()))
  return language && findColumnMeaning(language.englishName)
}

export function readHeader(row: Row): Header {
  const meanings = row.cells.map((name) => findColumnMeaning(name) ?? findLanguageCodeMeaning(name))
  return { row, meanings }
}

/** True if two cells are known names with different meanings. `German;tysk` is a pair. */
export function isHeaderRow(row: Row): boolean {
  // Two language codes alone can be a pair of words, such as `es;it`.
  const meanings =
    countFilledCells(row) > 2 ? readHeader(row).meanings : row.cells.map(findColumnMeaning)
  return new Set(meanings.filter(Boolean)).size >= 2
}
