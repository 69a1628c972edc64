import { createClassFiles, createEmlFile, damageBlock } from '../../../../test/emails'
import { addFiles, addResults } from '../../../../test/gradebooks'
import { buildResult, NEXT_TEST, STARTED_AT } from '../../../../test/results'
import { gradeTests } from './grade-tests'
import { getMostMissedWords } from './missed-words'
import { createOverview } from './overview'

const LATER = { startedAt: STARTED_AT + 60_000 }
const OTHER_FILE = { testChecksum: 'ef'.repeat(32), startedAt: STARTED_AT - 60_000 }

async function gradeResults(...results) {
  return gradeTests((await addResults(results)).gradebook)
}

test('grades a class from the encoded blocks', async () => {
  const [{ rows }] = gradeTests((await addFiles(await createClassFiles())).gradebook)

  expect(
    Object.fromEntries(rows.map((row) => [row.studentName, [row.percentage, row.grade]])),
  ).toEqual({
    'Åse Berg': [95, '6'],
    'Ben Olsen': [70, '4'],
    'Chloé Martin': [80, '5'],
    'Dawid Nowak': [45, '3'],
    'dawid nowak': [90, '5'],
    'Emil Dahl': [null, ''],
    'Farah Aziz': [null, ''],
  })
})

test('flags the later attempt under a name that differs in case and spacing', async () => {
  const [{ rows }] = await gradeResults(
    buildResult('annemarie LØKEN', 20, LATER),
    buildResult('Anne Marie Løken', 5),
  )

  expect(rows).toMatchObject([
    { percentage: 25, flags: [] },
    { percentage: 100, flags: ['repeatAttempt'] },
  ])
})

test('flags the result whose checksum differs from the others, even if it is the earliest', async () => {
  const [{ rows }] = await gradeResults(
    buildResult('Ali', 5, OTHER_FILE),
    buildResult('Ben', 5),
    buildResult('Eva', 5),
  )

  expect(rows.map((row) => row.flags)).toEqual([['differentChecksum'], [], []])
})

test('flags both results when two checksums are equally common', async () => {
  const [{ rows }] = await gradeResults(buildResult('Ali', 5, OTHER_FILE), buildResult('Ben', 5))

  expect(rows.map((row) => row.flags)).toEqual([['differentChecksum'], ['differentChecksum']])
})

test('appends the code to tests that share a name', async () => {
  const tests = await gradeResults(
    buildResult('Ali', 5, { ...NEXT_TEST, testName: 'Quiz' }),
    buildResult('Ali', 5, { testName: 'Quiz' }),
  )

  expect(tests.map(({ name }) => name)).toEqual(['Quiz (K7QM2XPD)', 'Quiz (R4TW9HNC)'])
})

describe('createOverview', () => {
  const getGrades = (tests) =>
    createOverview(tests).map(({ rowsByTestCode }) =>
      tests.map(({ testCode }) => rowsByTestCode.get(testCode)?.finalGrade),
    )

  test('has one row for each student across tests', async () => {
    const tests = await gradeResults(
      buildResult('Ali', 20),
      buildResult('ALI', 0, NEXT_TEST),
      buildResult('Ben', 12, NEXT_TEST),
    )

    expect(getGrades(tests)).toEqual([
      ['6', '1'],
      [undefined, '4'],
    ])
  })

  test('uses the earliest attempt', async () => {
    expect(
      getGrades(await gradeResults(buildResult('Ali', 20, LATER), buildResult('Ali', 0))),
    ).toEqual([['1']])
  })

  test('prefers a scored row to an unscored row under the same name', async () => {
    const result = buildResult('Ali', 20)
    const { gradebook } = await addResults(
      [result],
      await addFiles([await createEmlFile(result, damageBlock)]),
    )

    expect(getGrades(gradeTests(gradebook))).toEqual([['6']])
  })
})

test('getMostMissedWords ranks the words of first attempts', async () => {
  const [gradedTest] = await gradeResults(
    buildResult('Ali', 19),
    buildResult('Ben', 18),
    buildResult('Ben', 0, LATER),
  )

  expect(getMostMissedWords(gradedTest)).toMatchObject([
    { prompt: 'salmon', missCount: 2, studentCount: 2 },
    { prompt: 'shark', missCount: 1, studentCount: 2 },
  ])
})
