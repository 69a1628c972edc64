import { createEmail, createEmlFile, damageBlock, replaceBlock } from '../../../../test/emails'
import { addFiles, addResults, editRow } from '../../../../test/gradebooks'
import { buildResult, NEXT_TEST } from '../../../../test/results'
import { createGradeScale } from './grade-scale'
import { INITIAL_GRADEBOOK_STATE, reduceGradebook } from './gradebook-state'
import { markSaved } from './merge'

const RESULT = buildResult('Åse Berg', 19)

const getRows = (state) => state.gradebook[0].rows
const download = (state, savedAt) =>
  reduceGradebook(state, { type: 'markDownloaded', gradebook: state.gradebook, savedAt })

async function addWorkbook(state, fields, savedAt) {
  const { gradebook } = editRow(await addResults([RESULT]), RESULT, fields)
  return reduceGradebook(state, {
    type: 'addFiles',
    workbookTests: markSaved(gradebook, savedAt),
    emails: [],
  })
}

describe('adding e-mails', () => {
  test('counts verified copies of one attempt once', async () => {
    expect(getRows(await addResults([RESULT, RESULT]))).toHaveLength(1)
  })

  test.each([
    ['first', 0],
    ['last', 1],
  ])('flags an attempt whose changed copy comes %s', async (_position, index) => {
    const files = [await createEmlFile(RESULT)]
    files.splice(index, 0, await createEmlFile(RESULT, (body) => body.replace('19/20', '20/20')))

    expect(getRows(await addFiles(files))).toMatchObject([
      { verdict: 'changed', result: { score: 19 } },
    ])
  })

  test("gives another student's block an unscored row, and leaves that student's row", async () => {
    const { body: copiedBody } = await createEmail(RESULT)
    const file = await createEmlFile(buildResult('Ben Olsen', 3), (body) =>
      replaceBlock(body, copiedBody),
    )

    expect(getRows(await addFiles([file], await addResults([RESULT])))).toMatchObject([
      { studentName: 'Åse Berg', verdict: 'unchanged', result: RESULT },
      { studentName: 'Ben Olsen', verdict: 'foreignBlock', result: null },
    ])
  })

  test('gives a block that fails its HMAC one unscored row, however often it is added', async () => {
    const file = await createEmlFile(RESULT, damageBlock)

    expect(getRows(await addFiles([file, file], await addResults([RESULT])))).toMatchObject([
      { verdict: 'unchanged', result: RESULT },
      { verdict: 'damagedBlock', result: null },
    ])
  })

  test('keeps the edits of a row whose e-mail is added again', async () => {
    const state = editRow(await addResults([RESULT]), RESULT, { studentName: 'Åse', override: '5' })

    expect(getRows(await addResults([RESULT], state))).toMatchObject([
      { studentName: 'Åse', override: '5' },
    ])
  })

  test('starts a new test with the scale of the latest test', async () => {
    const state = reduceGradebook(await addResults([RESULT]), {
      type: 'setScale',
      testCode: RESULT.testCode,
      scale: createGradeScale('letters'),
    })

    const { gradebook } = await addResults([buildResult('Ben', 5, NEXT_TEST)], state)

    expect(gradebook[1].scale.kind).toBe('letters')
  })
})

describe('adding a workbook', () => {
  test('applies its edits to e-mails that were added before it', async () => {
    const state = await addWorkbook(await addResults([RESULT]), { override: '5' }, 1000)

    expect(getRows(state)).toMatchObject([{ override: '5' }])
  })

  test('keeps an edit on the page that is not downloaded', async () => {
    const state = editRow(await addResults([RESULT]), RESULT, { override: '3' })

    expect(getRows(await addWorkbook(state, { override: '5', note: 'Late' }, 1000))).toMatchObject([
      { override: '3', note: 'Late' },
    ])
  })

  test.each([
    ['the downloaded workbook replaces', 2000, '5'],
    ['an older workbook does not replace', 1000, '3'],
  ])('an override in %s the downloaded one', async (_description, savedAt, expectedOverride) => {
    const state = download(editRow(await addResults([RESULT]), RESULT, { override: '3' }), 2000)

    expect(getRows(await addWorkbook(state, { override: '5' }, savedAt))).toMatchObject([
      { override: expectedOverride },
    ])
  })

  test('keeps its override although the same e-mail was downloaded later without it', async () => {
    const state = await addWorkbook(
      download(await addResults([RESULT]), 2000),
      { override: '5' },
      1000,
    )

    expect(getRows(state)).toMatchObject([{ override: '5' }])
  })

  test('names its note when a later edit of the row replaces it', async () => {
    const state = download(editRow(await addResults([RESULT]), RESULT, { override: '3' }), 2000)

    const { conflicts } = await addWorkbook(state, { note: 'Late' }, 1000)

    expect(conflicts).toEqual(['The earlier note “Late” for Åse Berg'])
  })

  test('leaves no unsaved changes on an empty page', async () => {
    expect((await addWorkbook(INITIAL_GRADEBOOK_STATE, {}, 1000)).hasUnsavedChanges).toBe(false)
  })
})

test('an edit made while the workbook is written stays unsaved', async () => {
  const writtenState = await addResults([RESULT])
  const editedState = editRow(writtenState, RESULT, { note: 'Late' })

  const state = reduceGradebook(editedState, {
    type: 'markDownloaded',
    gradebook: writtenState.gradebook,
    savedAt: 1000,
  })

  expect(state.hasUnsavedChanges).toBe(true)
})

test('removing the last row of a test removes the test', async () => {
  const edit = { type: 'removeRow', testCode: RESULT.testCode, rowId: RESULT.attemptId }

  expect(reduceGradebook(await addResults([RESULT]), edit).gradebook).toEqual([])
})
