import { encodeClassTest } from '@tallyword/core'
import { buildClassTest, digestSha256 } from '@tallyword/core/testing'
import { getReceivedClassTests } from '@tallyword/database'
import { fireEvent, screen } from 'expo-router/testing-library'

import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test'
import { getStoredLists, pasteIntoImport, pickFileInImport } from '../../../test/import-actions'

describe('a word list', () => {
  test('is imported without its bad line, which is still reported (acceptance check 7)', async () => {
    const device = await pasteIntoImport('Animals\ndog;hund\nbear;bjørn\nhorse\ncat;katt')

    await pressButton('Import 3 words')

    expect(await getStoredLists(device)).toMatchObject([
      { title: 'Animals', source: 'imported', itemCount: 3 },
    ])
    expect(screen).toHavePathname('/lists/1')
    expect(screen.getByText('1 line skipped')).toBeOnTheScreen()
  })

  test('takes its title from the name of the picked file', async () => {
    await pickFileInImport('dog;hund', 'week 3.csv')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('week 3')
  })

  test('is read in the encoding whose sample the user taps', async () => {
    await pickFileInImport(Buffer.from('bear;bjørn', 'latin1'))

    await pressButton('bear;bjørn, Western European')

    expect(screen.getByText('bjørn')).toBeOnTheScreen()
  })

  test('with no known delimiter can be split at one that the user chooses', async () => {
    await pasteIntoImport('dog hund\ncat katt')

    await pressButton('Choose the separator')
    await fillField('Another separator', ' ')

    expect(screen.getByText('First: “dog” is “hund”')).toBeOnTheScreen()
  })
})

describe('the first step', () => {
  async function typeText(text) {
    await renderApp(await createTestDevice(), '/import')
    await fillField('Or type it here', text)
  }

  test('still has the typed text after Back from the preview', async () => {
    await typeText('dog;hund')
    await pressButton('Preview')

    await pressButton('Back')

    expect(screen.getByLabelText('Or type it here')).toHaveDisplayValue('dog;hund')
  })

  test('asks before typed text is discarded', async () => {
    await typeText('dog;hund')

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('is shown again when the picker is cancelled', async () => {
    await renderApp(await createTestDevice(), '/import')

    await pressButton(/^Choose a file/)

    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled()
  })

  test('is where an error leads back to', async () => {
    await pasteIntoImport('Animals')

    await pressButton('Import something else')

    expect(screen.getByLabelText('Or type it here')).toBeOnTheScreen()
  })
})

describe('a class test', () => {
  const classTest = buildClassTest()

  test('opens its start screen without a preview', async () => {
    await pickFileInImport(await encodeClassTest(classTest, digestSha256))

    expect(screen).toHavePathname(`/class-test/${classTest.id}`)
    expect(screen.queryByText(/pinnsvin/)).toBeNull()
  })

  test('is stored once when it is imported twice', async () => {
    const device = await pasteIntoImport(await encodeClassTest(classTest, digestSha256))
    await restartApp(device, '/import')

    await pressButton(/^Paste from clipboard/)

    expect(await getReceivedClassTests(device.database)).toHaveLength(1)
  })

  test('with one changed character is refused (acceptance check 8)', async () => {
    const characters = [...(await encodeClassTest(classTest, digestSha256))]
    characters[60] = characters[60] === 'A' ? 'B' : 'A'

    const device = await pickFileInImport(characters.join(''))

    expect(screen.getByText('This test file is damaged or altered')).toBeOnTheScreen()
    expect(await getReceivedClassTests(device.database)).toEqual([])
  })

  test('opens on a second try after a failed save', async () => {
    const device = await createTestDevice()
    device.importSources.readClipboardText.mockReturnValue(encodeClassTest(classTest, digestSha256))
    await renderApp(device, '/import')
    device.database.driver.failWrites()
    await pressButton(/^Paste from clipboard/)
    device.database.driver.restoreWrites()

    await pressButton('Try again')

    expect(screen).toHavePathname(`/class-test/${classTest.id}`)
  })
})

test.each([
  ['Nothing to paste', ' '],
  ['No words found', 'Animals'],
  ['This link is cut off', 'https://tallyword.example/open/#v1-eJx'],
  ['Update Tallyword to open this', '{"format":"tallyword-list","version":2}'],
])('says "%s" for such pasted text', async (message, text) => {
  await pasteIntoImport(text)

  expect(screen.getByText(message)).toBeOnTheScreen()
})

test.each([
  [/^This is a spreadsheet$/, 'PK\x03\x04xl/workbook.xml'],
  [/The limit is 5 MB/, 'x'.repeat(5 * 1024 * 1024 + 1)],
  [/The limit is 20,000 words/, 'a;b\n'.repeat(20_001)],
])('says %s for such a file', async (message, content) => {
  await pickFileInImport(content)

  expect(screen.getByText(message)).toBeOnTheScreen()
})

test('a doubled tap on Choose a file opens one picker', async () => {
  const device = await createTestDevice()
  await renderApp(device, '/import')
  const button = screen.getByRole('button', { name: /^Choose a file/ })

  fireEvent.press(button)
  fireEvent.press(button)
  await advanceTime(0)

  expect(device.importSources.pickFile).toHaveBeenCalledTimes(1)
})
