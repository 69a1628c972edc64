import type { WordListContent } from '../word-list'
import anatomyLatin from './anatomy-latin.json'
import animalsNorwegian from './animals-norwegian.json'
import calendarSpanish from './calendar-spanish.json'
import foodGerman from './food-german.json'
import medicalTerms from './medical-terms.json'
import phrasesGerman from './phrases-german.json'
import phrasesNorwegian from './phrases-norwegian.json'
import phrasesSpanish from './phrases-spanish.json'

/** Model-written starter lists in British English, Bokmål, German, Spanish and Latin. */
export const EXAMPLE_LISTS: readonly WordListContent[] = [
  animalsNorwegian,
  phrasesNorwegian,
  foodGerman,
  phrasesGerman,
  calendarSpanish,
  phrasesSpanish,
  anatomyLatin,
  medicalTerms,
].map(({ format, version, ...content }) => content)
