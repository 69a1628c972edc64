import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, pressControl, renderApp, restartApp } from '../../../test'

async function openSettings() {
  const device = await createTestDevice()
  await renderApp(device, '/settings')
  return device
}

test('a matching option is kept across a restart', async () => {
  const device = await openSettings()

  await pressControl('switch', /^Ignore accents/)
  await restartApp(device, '/settings')

  expect(screen.getByRole('switch', { name: /^Ignore accents/ })).toBeChecked()
})

test('a matching option that could not be saved stays unchanged', async () => {
  const device = await openSettings()
  device.database.driver.failWrites()

  await pressControl('switch', /^Ignore accents/)

  expect(screen.getByRole('switch', { name: /^Ignore accents/ })).not.toBeChecked()
})

test('the Dark appearance applies the dark text colour', async () => {
  await openSettings()

  await pressButton(/^Appearance/)
  await pressControl('radio', 'Dark')

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F0F1FB' })
})

test('Help opens the help page of the site', async () => {
  const device = await openSettings()

  await pressButton(/^Help/)

  expect(device.browser.openUrl).toHaveBeenCalledWith('https://tallyword.example/help/')
})
