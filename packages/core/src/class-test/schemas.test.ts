import { classTestSettingsSchema, emailAddressSchema, studentNameSchema } from './schemas'

const getErrorCode = (schema, value) => schema.safeParse(value).error?.issues[0].message

test.each([
  ['teacher@school.example', undefined],
  [" anne.o'neil+7b@mail.school.example ", undefined],
  ['', 'empty'],
  ['teacher@school', 'invalid'],
  ['a@school.example, b@school.example', 'invalid'],
  ['a@school.example\r\nBcc: b@school.example', 'invalid'],
  [`${'a'.repeat(250)}@school.example`, 'tooLong'],
])('gives the e-mail address %j the error code %s', (address, expected) => {
  expect(getErrorCode(emailAddressSchema, address)).toBe(expected)
})

test.each([
  [null, undefined],
  [1, undefined],
  [120, undefined],
  [0, 'invalid'],
  [121, 'invalid'],
  [1.5, 'invalid'],
  [NaN, 'invalid'],
])('gives the time limit %p the error code %s', (timeLimitMin, expected) => {
  expect(getErrorCode(classTestSettingsSchema.shape.timeLimitMin, timeLimitMin)).toBe(expected)
})

test.each([
  ['Å', undefined],
  ['𠮷'.repeat(60), undefined],
  [' \u200B ', 'empty'],
  ['a'.repeat(61), 'tooLong'],
])('gives the student name %j the error code %s', (studentName, expected) => {
  expect(getErrorCode(studentNameSchema, studentName)).toBe(expected)
})
