import { createAppLink, createListLink } from '@tallyword/core'
import { screen } from 'expo-router/testing-library'
import { Linking } from 'react-native'

import {
  advanceTime,
  createTestDevice,
  openLink,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test'
import { createFakeFile } from '../../../test/fakes/import-sources'
import { redirectSystemPath } from './incoming-url'

const FILE_URI = 'content://documents.example/primary%3ADownload%2F100%2525%20a+b?account=1&x=2'
const SHARE_URL = 'tallyword://expo-sharing'
const APP_LINK = createAppLink(
  createListLink(
    {
      title: 'Animals',
      promptLang: 'en',
      answerLang: 'no',
      items: [{ prompt: 'dog', answer: 'hund' }],
    },
    'https://tallyword.example/',
  ),
)

// expo-linking's native record of the latest URL.
let linkingUrl
jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockImplementation(() => linkingUrl)
jest.spyOn(jest.requireMock('expo-linking'), 'clearInitialURL').mockImplementation(() => {
  linkingUrl = null
})

async function openWithAppRunning(device, url) {
  await renderApp(device)
  await openLink(url)
}

async function openWithAppClosed(device, url, activityUrl = url) {
  linkingUrl = url
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(activityUrl)
  // Without an initial URL, the router asks the system for the one that launched the app.
  await renderApp(device, null)
  await advanceTime(100)
}

describe.each([
  ['closed', openWithAppClosed],
  ['running', openWithAppRunning],
])('with the app %s', (_, openUrl) => {
  test('a link opens its list', async () => {
    await openUrl(await createTestDevice(), APP_LINK)

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Animals')
  })

  test('"Open with" reads the file at exactly the given URI', async () => {
    const device = await createTestDevice()
    device.importSources.openFile.mockReturnValue(createFakeFile('dog;hund'))

    await openUrl(device, FILE_URI)

    expect(device.importSources.openFile.mock.calls).toEqual([[FILE_URI]])
    expect(screen.getByText('hund')).toBeOnTheScreen()
  })
})

describe.each([
  { kind: 'text', text: 'dog;hund' },
  { kind: 'file', file: createFakeFile('dog;hund') },
])('a shared $kind', (sharedContent) => {
  test('opens its list in the running app', async () => {
    const device = await createTestDevice()
    await renderApp(device)
    device.importSources.getSharedContent.mockReturnValue(sharedContent)

    await openLink(SHARE_URL)

    expect(screen.getByText('hund')).toBeOnTheScreen()
  })

  test('is cleared once after it launched the app', async () => {
    const device = await createTestDevice()
    device.importSources.getSharedContent.mockReturnValue(sharedContent)

    await openWithAppClosed(device, SHARE_URL)

    expect(device.importSources.clearSharedContent).toHaveBeenCalledTimes(1)
  })
})

describe.each([
  ['is slow to report its URL', new Promise(() => {})],
  ['is restored without a URL', null],
])('when the activity %s', (_, activityUrl) => {
  test('a link opens its list', async () => {
    await openWithAppClosed(await createTestDevice(), APP_LINK, activityUrl)
    await advanceTime(200)

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Animals')
  })

  test('shared text opens its list', async () => {
    const device = await createTestDevice()
    device.importSources.getSharedContent.mockReturnValue({ kind: 'text', text: 'dog;hund' })

    await openWithAppClosed(device, null, activityUrl)
    await advanceTime(200)

    expect(screen.getByText('hund')).toBeOnTheScreen()
  })
})

test('a later launch does not open the same link again', async () => {
  const device = await createTestDevice()
  await openWithAppClosed(device, APP_LINK, null)

  await restartApp(device, null)

  expect(screen.getByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen()
})

test('a second share replaces the preview of the first', async () => {
  const device = await createTestDevice()
  await renderApp(device)
  device.importSources.getSharedContent
    .mockReturnValueOnce({ kind: 'text', text: 'First\ndog;hund' })
    .mockReturnValueOnce({ kind: 'text', text: 'Second\ncat;katt' })

  await openLink(SHARE_URL)
  await openLink(SHARE_URL)

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second')
})

test('says so when the other app refuses access to its file', async () => {
  const device = await createTestDevice()
  device.importSources.openFile.mockReturnValue({
    readBytes: () => Promise.reject(new Error('EACCES')),
  })

  await openWithAppClosed(device, FILE_URI)

  expect(screen.getByText('Could not read the file')).toBeOnTheScreen()
})

test('Back leads to Lists after a link launched the app and its list was imported', async () => {
  await openWithAppClosed(await createTestDevice(), APP_LINK)
  await pressButton('Import 1 word')

  await pressButton('Back')

  expect(screen).toHavePathname('/')
})

test('leaves the URL of a normal launch unchanged', () => {
  expect(redirectSystemPath({ path: 'tallyword:///', initial: true })).toBe('tallyword:///')
})
