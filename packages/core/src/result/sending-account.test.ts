import { canKeepPassword, sendingAccountFormSchema } from './sending-account'

const ACCOUNT = {
  host: 'smtp.school.example',
  port: 465,
  senderAddress: 'tablets@school.example',
  username: 'tablets',
}
const FIELDS = { ...ACCOUNT, port: '465', password: ' secret ' }

test('normalises every field except the password', () => {
  const fields = { ...FIELDS, host: ' SMTP.School.example ', port: '465 ', username: 'tablets ' }

  expect(sendingAccountFormSchema.parse(fields)).toEqual({ ...ACCOUNT, password: ' secret ' })
})

test.each([
  ['host', '', 'empty'],
  ['host', 'smtp.school.example:465', 'invalid'],
  ['port', '', 'invalid'],
  ['port', '0', 'invalid'],
  ['port', '587', 'invalid'],
  ['port', '65536', 'invalid'],
  ['senderAddress', 'tablets', 'invalid'],
  ['username', ' ', 'empty'],
  ['password', '', 'empty'],
])('rejects %s %j as %s', (field, value, message) => {
  const { error } = sendingAccountFormSchema.safeParse({ ...FIELDS, [field]: value })

  expect(error.issues).toMatchObject([{ path: [field], message }])
})

test.each([
  [{}, true],
  [{ senderAddress: 'results@school.example' }, true],
  [{ host: 'SMTP.school.example' }, true],
  [{ host: 'smtp.other.example' }, false],
  [{ port: '2465' }, false],
  [{ username: 'other' }, false],
])('canKeepPassword after the change %j is %s', (change, expected) => {
  expect(canKeepPassword(ACCOUNT, { ...FIELDS, ...change })).toBe(expected)
})
