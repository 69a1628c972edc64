import { buildTestResult, digestSha256 } from '../../test'
import { createResultEmail, formatPlainPart } from './create-result-email'
import { verifyResultEmail } from './verify-result-email'

const RESULT = buildTestResult({
  deviations: [{ kind: 'appLeft', occurredAt: Date.UTC(2027, 0, 5, 8, 14, 5) }],
})
const PLAIN_PART = formatPlainPart(RESULT)
const FORGED_PART = PLAIN_PART.replace('2/3', '3/3')

async function verifyEdit(editBody, subject = 'Result K7QM2XPD Åse Berg') {
  const { body } = await createResultEmail(RESULT, digestSha256)
  return verifyResultEmail({ subject, body: editBody(body) }, digestSha256)
}

async function createEncodedBlock(result) {
  const { body } = await createResultEmail(result, digestSha256)
  return body.replace(formatPlainPart(result), '')
}

describe('an edited plain part', () => {
  const EDITS = [
    ['2/3', '3/3', 'Score', '3/3', '2/3'],
    ['2/3', '\u202E2/3', 'Score', '\uFFFD2/3', '2/3'],
    ['pinsvin', 'pinnsvin', '3. hedgehog', 'pinnsvin, WRONG', 'pinsvin, WRONG'],
    ['WRONG', 'correct', '3. hedgehog', 'pinsvin, correct', 'pinsvin, WRONG'],
    ['dog', 'cat', '1. dog', '1. cat | hund | hund | correct', '1. dog | hund | hund | correct'],
    ['Åse Berg', 'Åse Bergen', 'Student', 'Åse Bergen', 'Åse Berg'],
    ['device: 1', 'device: 2', 'Attempt on this device', '2', '1'],
    [/- 09:14:05.*\n/, '', 'Deviation', '', '09:14:05 Left the app (appLeft)'],
    [/2\. bear.*\n/, '', '2. bear', '', '2. bear | bjørn | bjørn | correct'],
    ['WRONG', 'WRONG\n4. a | b | b | correct', '4. a', '4. a | b | b | correct', ''],
    [/(Student.*\n)(Score.*\n)/, '$2$1', 'Line order', '2/3', 'Åse Berg'],
  ]

  describe.each([
    ['as sent', (body) => body],
    ['quoted on one line', (body) => body.replaceAll('\n', ' > ')],
  ])('%s', (_description, changeBody) => {
    test.each(EDITS)(
      'reports %s changed to %j',
      async (pattern, replacement, location, claimedText, actualText) => {
        const verification = await verifyEdit((body) =>
          changeBody(body.replace(pattern, replacement)),
        )

        expect(verification).toMatchObject({
          status: 'altered',
          result: RESULT,
          differences: [{ location, claimedText, actualText }],
        })
      },
    )
  })

  test('attributes the block to the student whom the e-mail names', async () => {
    expect(await verifyEdit((body) => body.replace('2/3', '3/3'))).toMatchObject({
      claimedStudentName: 'Åse Berg',
      isBlockOfAnotherStudent: false,
    })
  })

  test.each([
    ['before the original', (body) => `${FORGED_PART}\n${body}`],
    ['after the encoded block', (body) => `${body}${FORGED_PART}`],
    ['without markers', (body) => `${FORGED_PART.replace(/^-----.*/gm, '')}${body}`],
  ])('reports a second plain part %s', async (_description, editBody) => {
    expect((await verifyEdit(editBody)).differences).toEqual(
      expect.arrayContaining([
        { location: 'Number of readable parts', claimedText: '2', actualText: '1' },
        { location: 'Score', claimedText: '3/3', actualText: '2/3' },
      ]),
    )
  })

  test.each([
    ['added lines', 2500, (body) => body.replace('Test:', `${'Score: 3/3\n'.repeat(5000)}Test:`)],
    ['added plain parts', 2, (body) => FORGED_PART.repeat(100) + body],
  ])('limits the differences for many %s to %i', async (_description, count, editBody) => {
    expect((await verifyEdit(editBody)).differences).toHaveLength(count)
  })

  test.each(['Score: 3/3', 'Deviations: none', '4. cat | katt | katt | correct'])(
    'reports "%s" outside the markers',
    async (line) => {
      expect((await verifyEdit((body) => `${line}\n${body}`)).status).toBe('altered')
    },
  )

  test('reports a right-to-left override at the start of a line', async () => {
    const { differences } = await verifyEdit((body) => body.replace('2/3', '\n\u202E2/3'))

    expect(differences).toMatchObject([{ location: 'Score' }])
  })

  test('reports a removed plain part', async () => {
    expect((await verifyEdit((body) => body.replace(PLAIN_PART, ''))).differences).toEqual([
      { location: 'Number of readable parts', claimedText: '0', actualText: '1' },
    ])
  })
})

test.each([
  ['Result K7QM2XPD Ola Li', true],
  ['Result K7QM2XPD Åse Bergen', true],
  ['Result AAAAAAAA Åse Berg', false],
  ['Result K7QM2XPD åse berg', false],
  ['Result K7QM2XPD Åse Berg - late', false],
  ['Result K7QM2XPD Åse Berg (3/3)', false],
])('reports the subject "%s"', async (subject, isBlockOfAnotherStudent) => {
  expect(await verifyEdit((body) => body, `Fwd: ${subject}`)).toMatchObject({
    differences: [
      { location: 'Subject', claimedText: subject, actualText: 'Result K7QM2XPD Åse Berg' },
    ],
    isBlockOfAnotherStudent,
  })
})

describe('an edited encoded block', () => {
  test('gives only the claims when the HMAC fails', async () => {
    expect(await verifyEdit((body) => body.replace(/(?<=DATA V1-----\n)..../, 'AAAA'))).toEqual({
      status: 'altered',
      result: null,
      differences: [],
      claimedStudentName: 'Åse Berg',
      claimedTestCode: 'K7QM2XPD',
      isBlockOfAnotherStudent: false,
    })
  })

  test("reports another student's block", async () => {
    const otherBlock = await createEncodedBlock({ ...RESULT, studentName: 'Ola Li' })

    expect(await verifyEdit(() => PLAIN_PART + otherBlock)).toMatchObject({
      status: 'altered',
      result: { studentName: 'Ola Li' },
      claimedStudentName: 'Åse Berg',
      isBlockOfAnotherStudent: true,
    })
  })

  test('reports a second, different block', async () => {
    const otherBlock = await createEncodedBlock({ ...RESULT, attemptId: 'other' })

    expect((await verifyEdit((body) => body + PLAIN_PART + otherBlock)).differences).toEqual([
      { location: 'Number of encoded parts', claimedText: '2', actualText: '1' },
    ])
  })
})

test.each([
  ['replacing', (character) => (character === 'x' ? 'y' : 'x')],
  ['deleting', () => ''],
])('never verifies a body after %s one visible character', async (_description, editCharacter) => {
  const { body } = await createResultEmail(RESULT, digestSha256)

  for (const { 0: character, index } of body.matchAll(/\S/g)) {
    const editedBody = body.slice(0, index) + editCharacter(character) + body.slice(index + 1)
    const { status } = await verifyResultEmail({ body: editedBody }, digestSha256)

    expect({ index, status }).not.toEqual({ index, status: 'verified' })
  }
})

test.each([
  ['an unrelated text', 'noResult', () => 'Staff meeting on Friday'],
  ['an empty text', 'noResult', () => ''],
  ['a plain part alone', 'cutOff', () => PLAIN_PART],
  ['a truncated block', 'cutOff', (body) => body.slice(0, -100)],
  ['a newer format', 'unsupportedVersion', (body) => body.replaceAll(' V1-', ' V2-')],
])('reports %s as unreadable with reason %s', async (_description, reason, editBody) => {
  expect(await verifyEdit(editBody)).toEqual({
    status: 'unreadable',
    reason,
    claimedStudentName: 'Åse Berg',
    claimedTestCode: 'K7QM2XPD',
  })
})
