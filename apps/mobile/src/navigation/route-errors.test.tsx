import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, renderApp } from '../../test'

jest.mock('../features/lists/merge/MergeScreen', () => ({
  MergeScreen: () => {
    throw new Error('render failed')
  },
}))

test('an unknown route leads back to Lists', async () => {
  await renderApp(await createTestDevice(), '/no-such-page')

  await pressButton('Go to your lists')

  expect(screen.getByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen()
})

test('a screen that throws shows the error boundary', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})

  await renderApp(await createTestDevice(), '/merge')

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen()
  consoleError.mockRestore()
})
