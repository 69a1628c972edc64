import { readdirSync } from 'node:fs'
import path from 'node:path'
import { screen, testRouter } from 'expo-router/testing-library'

import {
  createTestDevice,
  fillField,
  openLink,
  pressButton,
  renderApp,
  restartApp,
} from '../../test'
import { finishEarly, getSentResult, startRun } from '../../test/class-test-setup'

// One link for each route file, so that a route missing from Stack.Protected fails a test.
const ROUTE_LINKS = readdirSync(path.join(__dirname, '../app'), { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => filePath.replaceAll(path.sep, '/').replace(/\(tabs\)\/|(index)?\.tsx$/g, ''))
  .map((routePath) => `tallyword://${routePath.replace(/\[\w+\]/g, '1')}`)

test('opens a link while no attempt runs', async () => {
  await renderApp(await createTestDevice())

  await openLink('tallyword://examples')

  expect(screen).toHavePathname('/examples')
})

test.each([...ROUTE_LINKS, 'tallyword://no/such/page', 'content://mail/attachment/1'])(
  'stays in the run, with the draft, when %s is opened',
  async (url) => {
    await startRun()
    await fillField('Your answer', 'hu')

    await openLink(url)

    expect(screen).toHavePathname('/class-test/run')
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('hu')
  },
)

test.each(['/', '/settings', '/import', '/no/such/page'])(
  'returns to the run when the app is launched at %s',
  async (initialUrl) => {
    await restartApp(await startRun(), initialUrl)

    expect(screen.getByRole('heading', { name: 'dog' })).toBeOnTheScreen()
  },
)

test('has no screen to go back to during a run', async () => {
  await startRun()

  expect(testRouter.canGoBack()).toBe(false)
})

test('replaces the run with Submission', async () => {
  const device = await startRun()

  await finishEarly()

  const { attemptId } = await getSentResult(device)
  expect(screen).toHavePathname(`/submission/${attemptId}`)
  expect(testRouter.canGoBack()).toBe(false)
})

test('opens Lists after Submission', async () => {
  await startRun()
  await finishEarly()

  await pressButton('Done')

  expect(screen).toHavePathname('/')
})

test('runs a second attempt for the next student', async () => {
  const device = await startRun()
  await finishEarly()
  await pressButton('Next student')
  await pressButton('Remove')

  await fillField('Your name', 'Ola Dahl')
  await pressButton('Start')
  await finishEarly()

  expect(device.resultMailer.sentMessages[1].body).toMatch(/Ola Dahl.*Attempt on this device: 2/s)
})

test('redirects the run to Lists while no attempt runs', async () => {
  await renderApp(await createTestDevice(), '/class-test/run')

  expect(screen).toHavePathname('/')
})
