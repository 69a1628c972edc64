import { createWordLists, openDatabase, type NewWordList } from '@tallyword/database'

import { openSqlDriver } from './stand-ins/sql-driver'

type SampleItem = [prompt: string, answer: string, owedCount?: number, totalMissCount?: number]

function buildList(
  title: string,
  promptLang: string,
  answerLang: string,
  items: SampleItem[],
): NewWordList {
  return {
    title,
    promptLang,
    answerLang,
    source: 'own',
    items: items.map(([prompt, answer, owedCount = 0, totalMissCount = owedCount]) => ({
      prompt,
      answer,
      owedCount,
      totalMissCount,
    })),
  }
}

export const SAMPLE_DATA = {
  'Everyday lists': [
    buildList('Animals', 'en', 'no', [
      ['squirrel', 'ekorn', 5, 7],
      ['hedgehog', 'pinnsvin', 2],
      ['dog', 'hund'],
      ['bear', 'bjørn', 0, 1],
      ['butterfly', 'sommerfugl', 1, 3],
      ['fox', 'rev'],
      ['moose', 'elg', 1],
      ['cat', 'katt'],
    ]),
    buildList('Im Restaurant', 'en', 'de', [
      ['the cheese', 'der Käse'],
      ['the bill', 'die Rechnung'],
      ['sweet', 'süß'],
    ]),
    buildList('Anatomy: the heart', 'la', 'en', [
      ['cor', 'heart', 1],
      ['valva', 'valve'],
      ['vena', 'vein'],
    ]),
  ],
  'Edge cases': [
    buildList('Clinical pharmacology, second term: definitions for the exam', 'en', 'en', [
      [
        'The fraction of an administered dose of a medicine that reaches the systemic circulation unchanged, after absorption from the gut and the first passage through the liver have both taken their portion.',
        'Bioavailability, which is one hundred per cent for an intravenous dose by definition, and is measured for any other route by comparing the areas under the two curves of plasma concentration over time.',
        12,
        128,
      ],
    ]),
    buildList('كلمات يومية', 'ar', 'ja', [
      ['كِتَاب', '本', 3],
      ['صباح الخير', 'おはようございます'],
      ['مدرسة', '学校'],
    ]),
    buildList('Next week', 'es', 'pt', []),
  ],
  '2,000 words': [
    buildList(
      'Numbers',
      'en',
      'no',
      Array.from({ length: 2000 }, (_, index) => [
        `number ${index + 1}`,
        `nummer ${index + 1}`,
        index % 2,
      ]),
    ),
  ],
}

export async function addSampleLists(lists: NewWordList[]): Promise<void> {
  const database = await openDatabase(await openSqlDriver())
  await createWordLists(database, lists, Date.now())
}
