import ExcelJS from 'exceljs'
import fc from 'fast-check'

import { readFixture } from '../../../../test/fixtures'
import { addFiles, addResults, editRow, openWorkbook } from '../../../../test/gradebooks'
import { buildResult, NEXT_TEST } from '../../../../test/results'
import { gradeTests } from '../rules/grade-tests'
import { mergeTests } from '../rules/merge'
import { readWorkbook } from './read-workbook'
import { writeWorkbook } from './write-workbook'

const ALI = buildResult('Ali', 19)
const BEN = buildResult('Ben', 12)

/** Row 2 is Ali with grade 6. Row 3 is Ben with grade 4, override 5 and a note. */
async function readEditedWorkbook(editWorkbook) {
  const workbook = await openWorkbook(
    editRow(await addResults([ALI, BEN]), BEN, { override: '5', note: 'Late' }),
  )
  const [overview, sheet, scales, data] = workbook.worksheets
  editWorkbook({ workbook, overview, sheet, scales, data })
  return readWorkbook(new Blob([await workbook.xlsx.writeBuffer()]))
}

const setCell = (sheetKey, address, value) => (sheets) =>
  (sheets[sheetKey].getCell(address).value = value)

function getFinalGrades(gradebook) {
  return Object.fromEntries(
    gradeTests(gradebook)[0].rows.map((row) => [row.studentName, row.finalGrade]),
  )
}

test('opens the frozen version 1 workbook', async () => {
  const { gradebook } = await readWorkbook(readFixture('v1/gradebook.xlsx'))

  expect(getFinalGrades(gradebook)).toEqual({
    '=1+1': '4',
    '007': '1',
    'Åse Berg': '6',
    'Ben Olsen': '4',
    'Chloé Martin': '4+',
    'Dawid Nowak': '3',
    'dawid nowak': '5',
    'Emil Dahl': '',
    'Farah Aziz': '',
  })
})

// In LibreOffice 7.4, v1/gradebook.xlsx got a name, a note, two overrides, 96% as the threshold of
// grade 6, a column and a sheet. Its rows were then sorted by score, and it was recalculated.
describe('the copy saved by LibreOffice', () => {
  const file = readFixture('v1/gradebook-libreoffice.xlsx')

  test('keeps its edits when late and new results are added', async () => {
    const newResults = [buildResult('Gro', 19), buildResult('Gro', 1, NEXT_TEST)]

    const { gradebook } = await addResults(newResults, await addFiles([file]))

    expect(getFinalGrades(gradebook)).toMatchObject({
      'Åse Berg': '5',
      'Benjamin Olsen': '2',
      'Chloé Martin': '4+',
      'Farah Aziz': '3-',
      Gro: '5',
    })
  })

  test('has the same final grades on the page as LibreOffice calculated', async () => {
    const sheet = (await new ExcelJS.Workbook().xlsx.load(await file.arrayBuffer())).worksheets[1]
    const calculatedGrades = sheet
      .getRows(2, 9)
      .map((row) => [row.getCell('A').text, row.getCell('I').text])

    expect(getFinalGrades((await readWorkbook(file)).gradebook)).toEqual(
      Object.fromEntries(calculatedGrades),
    )
  })

  test("names the teacher's own sheet and column", async () => {
    expect((await readWorkbook(file)).omissions).toEqual([
      'The sheet “Seating”',
      'The column “Group” in “Week 12 Animals”',
    ])
  })
})

test.each([
  ['a cleared override', setCell('sheet', 'G3', null), { studentName: 'Ben', override: '' }],
  [
    'a grade typed over Final grade',
    setCell('sheet', 'H3', 2),
    { studentName: 'Ben', override: '2' },
  ],
  ['a grade typed over Grade', setCell('sheet', 'F2', 3), { studentName: 'Ali', override: '3' }],
  [
    'a formula replaced by its value',
    setCell('sheet', 'H2', 6),
    { studentName: 'Ali', override: '' },
  ],
  [
    'a note in rich text',
    setCell('sheet', 'I2', { richText: [{ text: 'Was ' }, { text: 'ill' }] }),
    { studentName: 'Ali', note: 'Was ill' },
  ],
  [
    'a deleted Note column',
    ({ sheet }) => sheet.spliceColumns(9, 1),
    { studentName: 'Ben', note: 'Late' },
  ],
  [
    'a date typed as a note',
    ({ sheet }) => Object.assign(sheet.getCell('I2'), { value: new Date('2027-01-05'), style: {} }),
    { studentName: 'Ali', note: '2027-01-05' },
  ],
  ['a deleted row', ({ sheet }) => sheet.spliceRows(2, 1), { studentName: 'Ali', result: ALI }],
])('reads a row after %s', async (_description, editWorkbook, expectedFields) => {
  const { gradebook } = await readEditedWorkbook(editWorkbook)

  expect(gradebook[0].rows).toContainEqual(expect.objectContaining(expectedFields))
})

test('keeps spreadsheet edits when a later workbook was built from the e-mails alone', async () => {
  const { gradebook } = await readEditedWorkbook(({ sheet, scales }) => {
    sheet.getCell('A2').value = 'Ali Khan'
    scales.getCell('D7').value = 0.96
  })
  const laterBytes = await writeWorkbook((await addResults([ALI, BEN])).gradebook, 2000)
  const laterWorkbook = await readWorkbook(new Blob([laterBytes]))

  const mergedTests = mergeTests([...gradebook, ...laterWorkbook.gradebook])

  expect(getFinalGrades(mergedTests)).toEqual({ 'Ali Khan': '5', Ben: '5' })
})

test('reads a renamed sheet with a title above its header', async () => {
  const { gradebook } = await readEditedWorkbook(({ sheet }) => {
    sheet.name = 'Class 8B'
    sheet.getCell('G2').value = 1
    sheet.insertRow(1, ['Spring term'])
  })

  expect(getFinalGrades(gradebook)).toEqual({ Ali: '1', Ben: '5' })
})

test.each([
  [0.57, 57],
  [0.625, 62.5],
  [0.99, 60],
  ['half', 60],
])('reads %j in the threshold cell of grade 4 as %d', async (value, expectedPercentage) => {
  const { gradebook } = await readEditedWorkbook(setCell('scales', 'D5', value))

  expect(gradebook[0].scale.steps[2]).toEqual({ grade: '4', minPercentage: expectedPercentage })
})

test.each([
  ['The column “AH” in “Week 12 Animals”', setCell('sheet', 'AH2', 'x')],
  ['The column “Note” in “Week 12 Animals”', setCell('sheet', 'AH1', 'Note')],
  ['The column “Average” in “Overview”', setCell('overview', 'C1', 'Average')],
  ['Row 4 in “Week 12 Animals”', setCell('sheet', 'A4', 'Eva')],
  ['What you typed in cell C2 in “Week 12 Animals”', setCell('sheet', 'C2', 20)],
  ['What you typed in cell H2', setCell('sheet', 'H2', { formula: 'F2-1', result: 5 })],
  ['What you typed in cell F2', setCell('sheet', 'F2', { formula: 'LOOKUP(E2,X1:X6)-1' })],
  ['What you typed in cell E3', setCell('sheet', 'E3', 0.95)],
  ['What you typed in cell E2', setCell('sheet', 'E2', { formula: '(C2+1)/D2', result: 1 })],
  ['What you typed in cell I2', setCell('sheet', 'I2', { text: 'Essay', hyperlink: 'essay.pdf' })],
  ['What you typed in cell J2', setCell('sheet', 'J2', 'Retake')],
  ['What you typed in cell K2', setCell('sheet', 'K2', 'Fire alarm')],
  ['What you typed in cell L2', setCell('sheet', 'L2', 'Talked to him')],
  ['What you typed in cell M2', setCell('sheet', 'M2', 'hund (accepted)')],
  ['What you typed in cell B2 in “Overview”', setCell('overview', 'B2', 3)],
  [
    'The comment on cell A2 in “Week 12 Animals”',
    ({ sheet }) => (sheet.getCell('A2').note = 'Ask'),
  ],
  ['Your thresholds for “Week 12: Animals”', setCell('scales', 'D5', 0.99)],
  ['The deletion of Ali from “Week 12 Animals”', ({ sheet }) => sheet.spliceRows(2, 1)],
  [
    'The deletion of “Week 12: Animals”',
    ({ workbook, sheet }) => workbook.removeWorksheet(sheet.id),
  ],
])('names the omission: %s', async (expectedText, editWorkbook) => {
  expect((await readEditedWorkbook(editWorkbook)).omissions).toEqual([
    expect.stringContaining(expectedText),
  ])
})

test.each([
  ['notGradebook', ({ workbook, data }) => workbook.removeWorksheet(data.id)],
  ['unsupportedVersion', setCell('data', 'B1', 2)],
  ['damagedWorkbook', setCell('data', 'A2', 'AAAA')],
])('returns %s', async (expectedCode, editWorkbook) => {
  expect(await readEditedWorkbook(editWorkbook)).toBe(expectedCode)
})

test('reads back a result with any text, and names no omission', async () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.string({
      unit: fc.constantFrom('_x0041_', "'", '"', '&', '<', '!', ',', '$', '\uFFFF'),
      minLength: 1,
    }),
  )
  const property = fc.asyncProperty(textArbitrary, async (generatedText) => {
    const text = `a${generatedText}z`
    const result = buildResult(text, 1, { testName: text, items: [{ prompt: text, answer: text }] })
    const bytes = await writeWorkbook((await addResults([result])).gradebook, 1000)

    expect(await readWorkbook(new Blob([bytes]))).toMatchObject({
      gradebook: [{ rows: [{ result }] }],
      omissions: [],
    })
  })

  await fc.assert(property, { seed: 5, numRuns: 40 })
})
