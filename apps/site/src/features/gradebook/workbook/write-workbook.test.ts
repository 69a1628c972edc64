import { addResults, editRow, openWorkbook } from '../../../../test/gradebooks'
import { buildResult, NEXT_TEST } from '../../../../test/results'

const RESULT = buildResult('Åse Berg', 19)

async function openTestSheet(result, fields = {}) {
  return (await openWorkbook(editRow(await addResults([result]), result, fields))).worksheets[1]
}

test('has an overview, one sheet for each test, and the scales', async () => {
  const { worksheets } = await openWorkbook(
    await addResults([buildResult('Ben', 3, NEXT_TEST), RESULT]),
  )

  const visibleNames = worksheets
    .filter((sheet) => sheet.state === 'visible')
    .map((sheet) => sheet.name)

  expect(visibleNames).toEqual(['Overview', 'Week 12 Animals', 'Week 13 Phrases', 'Grade scales'])
})

test.each([
  ['percentage', 'E2', { formula: 'C2/D2', result: 0.95 }],
  [
    'grade',
    'F2',
    { formula: "LOOKUP(E2,'Grade scales'!$D$2:$D$7,'Grade scales'!$C$2:$C$7)", result: 6 },
  ],
  [
    'final grade',
    'H2',
    { formula: 'IF(TRIM(G2)="",F2,IF(LEN(G2)=1,IFERROR(VALUE(G2),G2),G2))', result: 4 },
  ],
  ["start time on the device's clock", 'J2', new Date('2027-01-05T09:10Z')],
])('writes the %s to %s', async (_description, address, expectedValue) => {
  const sheet = await openTestSheet(RESULT, { override: '4' })

  expect(sheet.getCell(address).value).toEqual(expectedValue)
})

test('strikes out only the wrong answers', async () => {
  const struckTexts = []

  const sheet = await openTestSheet(RESULT)
  sheet.getRow(2).eachCell((cell) => cell.font.strike && struckTexts.push(cell.text))

  expect(struckTexts).toEqual(['lak'])
})

test.each(['=1+1', '<b>', '007', '@SUM(A1)', '_x0041_'])(
  'keeps the name and answer %s as text',
  async (text) => {
    const sheet = await openTestSheet(
      buildResult(text, 1, { items: [{ prompt: 'a', answer: text }] }),
    )

    expect([sheet.getCell('A2').value, sheet.getCell('M2').value]).toEqual([text, text])
  },
)

test('quotes a sheet name with an apostrophe in the overview formula', async () => {
  const workbook = await openWorkbook(
    await addResults([buildResult('Ben', 3, { testName: "Ola's", attemptId: 'a1' })]),
  )

  expect(workbook.worksheets[0].getCell('B2').formula).toBe(
    `IFERROR(INDEX('Ola''s'!$H:$H,MATCH("a1",'Ola''s'!$B:$B,0)),"")`,
  )
})
