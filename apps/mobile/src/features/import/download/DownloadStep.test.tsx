import { ReadableStream } from 'node:stream/web'
import { act, screen } from 'expo-router/testing-library'

import { advanceTime, pressButton } from '../../../../test'
import { pasteIntoImport } from '../../../../test/import-actions'

const FILE_URL = 'https://school.example/files/week%203.csv'

function createResponse({
  status = 200,
  contentType = 'text/csv',
  chunks = ['dog;', 'hund'],
} = {}) {
  return {
    ok: status === 200,
    status,
    headers: new Headers({ 'Content-Type': contentType }),
    body: ReadableStream.from(chunks.map((chunk) => Buffer.from(chunk))),
  }
}

async function startStalledDownload() {
  const { importSources } = await pasteIntoImport(FILE_URL)
  importSources.fetchUrl.mockReturnValue(new Promise(() => {}))
  await pressButton('Download')
  return importSources.fetchUrl.mock.lastCall[1].signal
}

test('shows the host and requests nothing before the tap', async () => {
  const { importSources } = await pasteIntoImport(`This week: ${FILE_URL}`)

  expect(screen.getByText('school.example')).toBeOnTheScreen()
  expect(importSources.fetchUrl).not.toHaveBeenCalled()
})

test('previews the downloaded file under its name', async () => {
  const { importSources } = await pasteIntoImport(FILE_URL)
  importSources.fetchUrl.mockResolvedValue(createResponse())

  await pressButton('Download')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('week 3')
  expect(screen.getByText('hund')).toBeOnTheScreen()
})

test.each([
  ['File not found', { status: 404 }],
  ['This file needs a sign-in', { status: 403 }],
  ['Could not download', { status: 500 }],
  ['This is a web page, not a word list', { contentType: 'text/html; charset=utf-8' }],
  ['This is too large', { chunks: Array(6).fill('x'.repeat(1024 * 1024)) }],
])('says "%s" for such a response', async (message, responseOptions) => {
  const { importSources } = await pasteIntoImport(FILE_URL)
  importSources.fetchUrl.mockResolvedValue(createResponse(responseOptions))

  await pressButton('Download')

  expect(screen.getByText(message)).toBeOnTheScreen()
})

test('offers another try when the device is offline', async () => {
  const { connectivity } = await pasteIntoImport(FILE_URL)
  act(() => connectivity.state.setValue(false))

  await pressButton('Download')

  expect(screen.getByText('You are offline')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled()
})

test('aborts a download after 30 seconds', async () => {
  const signal = await startStalledDownload()

  await advanceTime(30_000)

  expect(signal.aborted).toBe(true)
  expect(screen.getByText('The download took too long')).toBeOnTheScreen()
})

test.each(['Cancel', 'Back'])('aborts a download on %s', async (buttonName) => {
  const signal = await startStalledDownload()

  await pressButton(buttonName)

  expect(signal.aborted).toBe(true)
})
