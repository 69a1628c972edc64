import { getSettings, saveSettings } from '..'
import { openTestDatabase } from '../../test'

test('returns the defaults on a fresh install', async () => {
  expect(await getSettings(await openTestDatabase())).toEqual({
    matchingOptions: { ignoreCase: true, ignoreAccents: false, trimPunctuation: true },
    appearance: 'system',
  })
})

test('returns the settings saved last', async () => {
  const database = await openTestDatabase()
  const matchingOptions = { ignoreCase: false, ignoreAccents: true, trimPunctuation: false }

  await saveSettings(database, { matchingOptions, appearance: 'light' })
  await saveSettings(database, { matchingOptions, appearance: 'dark' })

  expect(await getSettings(database)).toEqual({ matchingOptions, appearance: 'dark' })
})
