import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, renderApp } from '../../../test'

test('says how to begin when there are no lists', async () => {
  await renderApp(await createTestDevice(), '/teacher')

  expect(screen.getByRole('heading', { name: 'Start with a word list' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Create class test' })).not.toBeOnTheScreen()
})

test('opens the list editor from the empty state', async () => {
  const app = await renderApp(await createTestDevice(), '/teacher')

  await pressButton('New list')

  expect(app.getPathname()).toBe('/lists/new')
})

test.each([
  [/^Classroom help/, 'https://tallyword.example/help/#classroom-tablets'],
  [/^Gradebook/, 'https://tallyword.example/gradebook/'],
  [/^Result checker/, 'https://tallyword.example/check/'],
])('%s opens %s', async (name, expectedUrl) => {
  const device = await createTestDevice()
  await renderApp(device, '/teacher')

  await pressButton(name)

  expect(device.browser.openUrl).toHaveBeenCalledWith(expectedUrl)
})
