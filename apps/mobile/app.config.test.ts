import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'

import getAppConfig from './app.config'

const EXAMPLE_SETTINGS = parseEnv(readFileSync(`${__dirname}/.env.example`, 'utf8'))
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_SITE_URL: 'https://school.test/words/',
  EXPO_PUBLIC_SUBMISSION_EMAIL: 'lists@school.test',
}

function evaluateConfig(profile, settings) {
  jest.replaceProperty(process, 'env', { EAS_BUILD_PROFILE: profile, ...settings })
  return getAppConfig({ config: { name: 'Tallyword' } })
}

afterEach(() => jest.restoreAllMocks())

test.each([undefined, 'development'])('accepts the example settings in profile %s', (profile) => {
  expect(evaluateConfig(profile, EXAMPLE_SETTINGS)).toEqual({ name: 'Tallyword' })
})

describe.each(['preview', 'production'])('the %s profile', (profile) => {
  test('accepts real addresses', () => {
    expect(evaluateConfig(profile, RELEASE_SETTINGS)).toEqual({ name: 'Tallyword' })
  })

  test.each([
    ['missing', {}],
    ['the examples', EXAMPLE_SETTINGS],
  ])('names both settings when they are %s', (_description, settings) => {
    expect(() => evaluateConfig(profile, settings)).toThrow(
      `Set EXPO_PUBLIC_SITE_URL and EXPO_PUBLIC_SUBMISSION_EMAIL in the EAS "${profile}" environment.`,
    )
  })

  test.each([
    ['EXPO_PUBLIC_SITE_URL', 'http://school.test/'],
    ['EXPO_PUBLIC_SITE_URL', 'school.test'],
    ['EXPO_PUBLIC_SUBMISSION_EMAIL', 'school.test'],
  ])('names only %s when it is %s', (name, value) => {
    expect(() => evaluateConfig(profile, { ...RELEASE_SETTINGS, [name]: value })).toThrow(
      `Set ${name} in`,
    )
  })
})
