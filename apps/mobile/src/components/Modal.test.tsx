import { screen } from 'expo-router/testing-library'

import { createTestDevice, openLink, pressButton, renderApp } from '../../test'

async function openAppearanceSheet() {
  await renderApp(await createTestDevice(), '/settings')
  await pressButton(/^Appearance/)
}

test('hides the screen behind it from screen readers', async () => {
  await openAppearanceSheet()

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull()
})

test('gives the screen back to screen readers when it closes', async () => {
  await openAppearanceSheet()

  await pressButton('Close')

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})

test('closes when a link opens another screen', async () => {
  await openAppearanceSheet()

  await openLink('tallyword://examples')

  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull()
})
