import PostalMime from 'postal-mime'

import { MESSAGE } from '../test/loopback-servers'
import { formatMessage } from './format-message'

test('writes the headers that a mail parser expects', async () => {
  expect(await PostalMime.parse(formatMessage(MESSAGE))).toMatchObject({
    from: { address: 'tablets@school.example' },
    to: [{ address: 'teacher@school.example' }],
    subject: 'Result K7QM2XPD Ola',
    date: '2027-01-05T08:15:00.000Z',
    messageId: '<message-1@school.example>',
  })
})

test.each([
  'Result K7QM2XPD Åse Bjørnstad',
  'Result K7QM2XPD محمد بن عبد الله',
  `Result K7QM2XPD ${'𠮷'.repeat(60)}`,
  `Result K7QM2XPD ${'a'.repeat(60)}`,
  'Result K7QM2XPD =?UTF-8?B?T2xh?=',
])('round-trips the subject %s', async (subject) => {
  const email = await PostalMime.parse(formatMessage({ ...MESSAGE, subject }))

  expect(email.subject).toBe(subject)
})

test('writes ASCII lines of at most 78 characters', () => {
  const text = formatMessage({ ...MESSAGE, subject: '𠮷'.repeat(76), body: 'ø'.repeat(2000) })

  expect(text).toMatch(/^([ -~]{0,78}\r\n)+$/)
})

test('adds no header for a line break in the subject', async () => {
  const text = formatMessage({ ...MESSAGE, subject: 'Ola\r\nBcc: other@school.example' })

  expect((await PostalMime.parse(text)).bcc).toBeUndefined()
})

test.each([
  ['from', 'senderRefused'],
  ['to', 'recipientRefused'],
])('rejects a line break in the %s address', (field, code) => {
  const message = { ...MESSAGE, [field]: 'a@school.example>\r\nRCPT TO:<b@school.example' }

  expect(() => formatMessage(message)).toThrow(expect.objectContaining({ code }))
})
