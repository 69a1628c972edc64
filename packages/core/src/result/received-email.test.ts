import { buildTestResult, digestSha256 } from '../../test'
import { createResultEmail } from './create-result-email'
import { splitResultEmail } from './received-email'
import { verifyResultEmail } from './verify-result-email'

async function createForward(studentName) {
  const { subject, body } = await createResultEmail(buildTestResult({ studentName }), digestSha256)
  return `---------- Forwarded message ---------\nSubject: ${subject}\n\n${body}`
}

function verifyParts(body) {
  const parts = splitResultEmail({ subject: 'Fwd: Result K7QM2XPD Åse', body })
  return Promise.all(parts.map((part) => verifyResultEmail(part, digestSha256)))
}

test.each([0, 1, 2])('does not split an e-mail with %i copies of a result', async (copyCount) => {
  const email = { subject: 'Fwd', body: (await createForward('Åse')).repeat(copyCount) }

  expect(splitResultEmail(email)).toEqual([email])
})

test.each(['\n', '', ' > '])('splits results whose line separator is %j', async (separator) => {
  const forwards = await Promise.all(['Åse', 'Ola', 'Kari'].map(createForward))

  expect(await verifyParts(`${forwards.join('')}Bye`.replaceAll('\n', separator))).toMatchObject([
    { status: 'verified', result: { studentName: 'Åse' } },
    { status: 'verified', result: { studentName: 'Ola' } },
    { status: 'verified', result: { studentName: 'Kari' } },
  ])
})

test.each([
  ['an edited', 'altered', (forward) => forward.replace('Score: 2/3', 'Score: 3/3')],
  ['a truncated', 'unreadable', (forward) => forward.slice(0, 300)],
])('does not let %s result affect its neighbours', async (_description, status, editForward) => {
  const [first, second, third] = await Promise.all(['Åse', 'Ola', 'Kari'].map(createForward))

  expect(await verifyParts(first + editForward(second) + third)).toMatchObject([
    { status: 'verified' },
    { status, claimedStudentName: 'Ola' },
    { status: 'verified' },
  ])
})
