import { createEmail, damageBlock, formatEml, replaceBlock } from '../../../test/emails'
import { readFixture } from '../../../test/fixtures'
import { buildResult, NEXT_TEST, STARTED_AT } from '../../../test/results'
import { checkFiles, exceedsSizeLimit } from './check-files'

let email
let otherEmail

beforeAll(async () => {
  const deviations = [{ kind: 'appLeft', occurredAt: STARTED_AT }]
  email = await createEmail(buildResult('Åse Berg', 19, { deviations }))
  otherEmail = await createEmail(buildResult('Ben Olsen', 20))
})

function formatPart(contentType, content, subject = 'Fwd: results') {
  return `Subject: ${subject}\nContent-Type: ${contentType}\n\n${content}`
}

function formatMultipart(subtype, parts, boundary = 'boundary') {
  const content = parts.map((part) => `--${boundary}\n${part}\n`).join('')
  return formatPart(`multipart/${subtype}; boundary=${boundary}`, `${content}--${boundary}--`)
}

function formatHtmlPart(text, editHtml = (html) => html) {
  const html = text.replaceAll('<', '&lt;').replaceAll(' ', '&nbsp;').replaceAll('\n', '<br>\n')
  return formatPart('text/html; charset=utf-8', `<blockquote>${editHtml(html)}</blockquote>`)
}

const formatTextPart = (text) => formatPart('text/plain; charset=utf-8', text)
const formatAttachedMessage = (eml) => formatPart('message/rfc822', eml)
const formatMbox = (emls) => emls.map((eml) => `From - Tue Jan  5 08:15:00 2027\n${eml}\n`).join('')

async function checkContents(...contents) {
  const emails = await checkFiles(contents.map((content) => new File([content], 'mail')))
  return emails.map(({ verdict, studentName, reason }) => `${verdict}: ${studentName ?? reason}`)
}

test.each([
  ['the message that the app sends', () => formatEml(email)],
  ['the file that the app exports', () => email.body],
  [
    'text copied with its header lines',
    () => `From: Tablet\nSubject: ${email.subject}\n\n${email.body}`,
  ],
  [
    'a quoted inline forward',
    () => formatTextPart(`See below.\n${email.body.replace(/^/gm, '> ')}`),
  ],
  [
    'a Latin-1 forward',
    () => Buffer.from(formatPart('text/plain; charset=iso-8859-1', email.body), 'latin1'),
  ],
  ['an HTML-only forward', () => formatHtmlPart(email.body)],
  [
    'a forward in text and HTML',
    () => formatMultipart('alternative', [formatTextPart(email.body), formatHtmlPart(email.body)]),
  ],
  [
    'an exported file attached beside a logo',
    () =>
      formatMultipart('mixed', [
        formatPart('image/png', 'PNG'),
        formatPart('application/octet-stream', email.body),
      ]),
  ],
  [
    'an attachment of an attachment',
    () => {
      const forward = formatMultipart('mixed', [formatAttachedMessage(formatEml(email))], 'inner')
      return formatMultipart('mixed', [formatAttachedMessage(forward)])
    },
  ],
])('finds one unchanged result in %s', async (_description, createContent) => {
  expect(await checkContents(createContent())).toEqual(['unchanged: Åse Berg'])
})

test.each([
  ['an mbox file', (emails) => formatMbox(emails.map(formatEml))],
  [
    'attached messages',
    (emails) => formatMultipart('mixed', emails.map(formatEml).map(formatAttachedMessage)),
  ],
  [
    'one inline forward',
    ([first, second]) => formatEml({ ...first, body: first.body + second.body }),
  ],
])('finds every result in %s', async (_description, createContent) => {
  expect(await checkContents(createContent([email, otherEmail]))).toEqual([
    'unchanged: Åse Berg',
    'unchanged: Ben Olsen',
  ])
})

test('finds a result attached to an Outlook message', async () => {
  expect(await checkContents(readFixture('outlook-forward.msg'))).toEqual([
    'unchanged: Øystein Lie',
  ])
})

test.each([
  ['a link', 'nrk.no', '<a href="http://nrk.no">nrk.no</a>'],
  ['an emoji image', '🐶', '<img alt="🐶" src="emoji.png">'],
])('ignores %s that a mail client made of an answer', async (_description, answer, markup) => {
  const { body } = await createEmail(
    buildResult('Åse Berg', 1, { items: [{ prompt: 'a', answer }] }),
  )

  const forward = formatHtmlPart(body, (html) => html.replaceAll(answer, markup))

  expect(await checkContents(forward)).toEqual(['unchanged: Åse Berg'])
})

test.each([
  ['the score', (body) => body.replace('19/20', '20/20'), 'changed: Åse Berg'],
  ['an answer', (body) => body.replace('| lak |', '| laks |'), 'changed: Åse Berg'],
  ['a mark', (body) => body.replace('WRONG', 'correct'), 'changed: Åse Berg'],
  ['the deviations', (body) => body.replace(/.*Left the app.*\n/, ''), 'changed: Åse Berg'],
  [
    'the number of plain parts',
    (body) => body.split('\n\n-----BEGIN')[0] + body,
    'changed: Åse Berg',
  ],
  ['the name', (body) => body.replace('Åse Berg', 'Kari Moe'), 'foreignBlock: Kari Moe'],
  [
    'the owner of the block',
    (body) => replaceBlock(body, otherEmail.body),
    'foreignBlock: Åse Berg',
  ],
  ['the content of the block', damageBlock, 'damagedBlock: Åse Berg'],
])('detects a change to %s', async (_description, editBody, expectedVerdict) => {
  expect(await checkContents(formatEml({ ...email, body: editBody(email.body) }))).toEqual([
    expectedVerdict,
  ])
})

test("attributes the same student's block of another test to the test that is claimed", async () => {
  const { body } = await createEmail(buildResult('Åse Berg', 2, NEXT_TEST))

  const emails = await checkFiles([new File([replaceBlock(body, email.body)], 'mail')])

  expect(emails).toMatchObject([{ verdict: 'foreignBlock', testCode: 'R4TW9HNC' }])
})

test('detects a change that is only in the HTML alternative', async () => {
  const parts = [formatTextPart(email.body), formatHtmlPart(email.body.replace('19/20', '20/20'))]

  expect(await checkContents(formatMultipart('alternative', parts))).toEqual(['changed: Åse Berg'])
})

test.each([
  ['an unrelated message', () => formatTextPart('Lunch?'), 'noResult'],
  ['an empty file', () => '', 'noResult'],
  ['an mbox file without a message', () => 'From - Tue Jan  5 08:15:00 2027\n', 'noResult'],
  ['a truncated result', () => email.body.slice(0, -100), 'cutOff'],
  ['a zip file', () => 'PK\x03\x04', 'archive'],
  ['an image', () => Uint8Array.of(0xff, 0xd8, 0xff), 'unsupportedFile'],
  ['text that is not UTF-8', () => Buffer.from(email.body, 'latin1'), 'unsupportedFile'],
  [
    'a truncated Outlook message',
    () => readFixture('outlook-forward.msg').slice(0, 600),
    'unsupportedFile',
  ],
  [
    'a non-Unicode Outlook message',
    () => readFixture('outlook-non-unicode.msg'),
    'unsupportedFile',
  ],
])('lists %s and goes on to the next file', async (_description, createContent, expectedReason) => {
  expect(await checkContents(createContent(), email.body)).toEqual([
    `unreadable: ${expectedReason}`,
    'unchanged: Åse Berg',
  ])
})

test('reports progress while it checks an mbox file', async () => {
  const fractions = []

  await checkFiles([new File([formatMbox(Array(40).fill(formatEml(email)))], 'mail')], (fraction) =>
    fractions.push(fraction),
  )

  expect(fractions).toEqual([0.5, 1])
})

test.each([
  [[250e6, 250e6], false],
  [[250e6, 250e6 + 1], true],
])('exceedsSizeLimit for sizes %j is %s', (sizes, expected) => {
  expect(exceedsSizeLimit(sizes.map((size) => ({ size })))).toBe(expected)
})
