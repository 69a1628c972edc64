import { readSiteAddresses } from './site-addresses'

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SITE_URL
})

test('defaults to the .example addresses', () => {
  expect(readSiteAddresses()).toEqual({
    siteUrl: 'https://tallyword.example/',
    submissionEmail: 'lists@tallyword.example',
  })
})

test.each(['https://school.test/words', 'https://school.test/words/'])(
  'ends siteUrl with one slash when the setting is %s',
  (setting) => {
    process.env.EXPO_PUBLIC_SITE_URL = setting

    expect(readSiteAddresses().siteUrl).toBe('https://school.test/words/')
  },
)
