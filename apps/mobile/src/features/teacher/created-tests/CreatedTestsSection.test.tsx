import { parseImport } from '@tallyword/core'
import { buildClassTest } from '@tallyword/core/testing'
import { saveClassTest } from '@tallyword/database'
import { buildNumberedPairs } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, renderApp } from '../../../../test'

const CLASS_TEST = buildClassTest({ name: 'Week 11', testCode: 'K7QM2XPD' })
const SAVED_AT = new Date(2027, 0, 5, 12).getTime()

async function openTeacherWithTest({ classTest = CLASS_TEST, origin = 'created' } = {}) {
  const device = await createTestDevice()
  await saveClassTest(device.database, { classTest, origin, now: SAVED_AT })
  await renderApp(device, '/teacher')
  return device
}

test('lists a created test with its code, item count and date', async () => {
  await openTeacherWithTest()

  expect(
    screen.getByRole('button', { name: 'Week 11, K7QM2XPD · 3 words · 5 Jan' }),
  ).toBeOnTheScreen()
})

test('does not list an imported test', async () => {
  await openTeacherWithTest({ origin: 'received' })

  expect(screen.queryByRole('heading', { name: 'Your class tests' })).not.toBeOnTheScreen()
})

test('shares the same test again as a file', async () => {
  const { sharing, digestSha256 } = await openTeacherWithTest()

  await pressButton(/^Week 11/)
  await pressButton(/^Share as a file/)

  const [file] = sharing.shareFile.mock.lastCall
  expect((await parseImport({ content: file.text }, digestSha256)).classTest).toEqual(CLASS_TEST)
})

test('shares the same test again as a link', async () => {
  const { sharing, digestSha256 } = await openTeacherWithTest()

  await pressButton(/^Week 11/)
  await pressButton(/^Share as a link/)

  const [link] = sharing.shareText.mock.lastCall
  expect((await parseImport({ content: link }, digestSha256)).classTest).toEqual(CLASS_TEST)
})

test('disables the link for a long test', async () => {
  const classTest = buildClassTest({ name: 'Week 11', items: buildNumberedPairs(600) })
  await openTeacherWithTest({ classTest })

  await pressButton(/^Week 11/)

  expect(screen.getByRole('button', { name: /^Share as a link, Too long/ })).toBeDisabled()
})

test('offers a retry when the test cannot be read', async () => {
  const { database } = await openTeacherWithTest()
  jest.spyOn(database.driver, 'getAll').mockRejectedValueOnce(new Error('disk I/O error'))

  await pressButton(/^Week 11/)
  await pressButton('Could not load this, Try again')

  expect(screen.getByRole('button', { name: /^Share as a file/ })).toBeOnTheScreen()
})

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('%s in the delete confirmation leaves %i tests', async (buttonName, expectedCount) => {
  await openTeacherWithTest()

  await pressButton(/^Week 11/)
  await pressButton('Delete test')
  await pressButton(buttonName)

  expect(screen.queryAllByRole('button', { name: /^Week 11/ })).toHaveLength(expectedCount)
})
