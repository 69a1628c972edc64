import {
  createClassTestLink,
  createListLink,
  encodeClassTest,
  EXAMPLE_LISTS,
} from '@tallyword/core'
import { buildClassTest, digestSha256 } from '@tallyword/core/testing'

import { createClassFiles, createEditedEmlFile, createEmlFile } from '../../apps/site/test/emails'
import { readFixture } from '../../apps/site/test/fixtures'
import { buildResult, NEXT_TEST } from '../../apps/site/test/results'
import { chooseFiles, dropFile, pasteText, pressButton } from './actions'

const LONG_TITLE = 'Donaudampfschifffahrtsgesellschaftskapitän und andere Wörter'
const LONG_ITEMS = [
  { prompt: 'مستشفى', answer: '病院' },
  { prompt: LONG_TITLE, answer: 'pneumonoultramicroscopicsilicovolcanoconiosis '.repeat(4).trim() },
]

async function openWithFiles(page, path, files) {
  await page.goto(path)
  await chooseFiles(page, await Promise.all(files))
  await page.getByText('How to save e-mails as files').waitFor({ state: 'hidden' })
}

async function openClassGradebook(page) {
  await openWithFiles(page, 'gradebook/', await createClassFiles())
}

async function openReturningGradebook(page) {
  await openWithFiles(page, 'gradebook/', [
    readFixture('v1/gradebook-libreoffice.xlsx'),
    createEmlFile(buildResult('Åse Berg', 18, NEXT_TEST)),
    createEmlFile(buildResult('Ben Olsen', 17, NEXT_TEST)),
    new File(['Remember the trip on Friday.'], 'trip.txt'),
  ])
}

/** Brings a page into each state that the screenshots and the accessibility checks cover. */
export const SITE_STATES = {
  'word-lists': (page) => page.goto('./'),
  'word-lists-no-match': async (page) => {
    await page.goto('./')
    await page.getByRole('searchbox').fill('klingon')
  },
  'word-lists-preview': async (page) => {
    await page.goto('./')
    await pressButton(page, 'Animals in Norwegian')
  },
  'open-list': (page) => page.goto(createListLink(EXAMPLE_LISTS[5], './')),
  'open-list-long-text': (page) =>
    page.goto(
      createListLink(
        { title: LONG_TITLE, promptLang: 'ar', answerLang: 'ja', items: LONG_ITEMS },
        './',
      ),
    ),
  'open-class-test': async (page) =>
    page.goto(createClassTestLink(await encodeClassTest(buildClassTest(), digestSha256), './')),
  'open-cut-off': (page) => page.goto(createListLink(EXAMPLE_LISTS[0], './').slice(0, 80)),
  help: (page) => page.goto('help/'),
  'check-empty': (page) => page.goto('check/'),
  'check-paste': async (page) => {
    await page.goto('check/')
    await pressButton(page, 'Paste')
  },
  'check-progress': async (page) => {
    await page.goto('check/')
    const eml = await (await createEditedEmlFile()).text()
    await dropFile(page, `From tablet Tue Jan  5 08:15:00 2027\n${eml}\n`, 10_000)
    await page.getByRole('progressbar').waitFor()
  },
  'check-too-large': async (page) => {
    await page.goto('check/')
    await dropFile(page, 'x'.repeat(100_000), 5001)
  },
  'check-unchanged': (page) =>
    openWithFiles(page, 'check/', [createEmlFile(buildResult('Åse Berg', 19))]),
  'check-changed': (page) => openWithFiles(page, 'check/', [createEditedEmlFile()]),
  'check-unreadable': async (page) => {
    await page.goto('check/')
    await pasteText(page, 'Remember the trip on Friday.')
    await page.getByRole('alert').waitFor()
  },
  'check-several': async (page) =>
    openWithFiles(page, 'check/', [...(await createClassFiles()), new File(['Trip'], 'trip.txt')]),
  'gradebook-empty': (page) => page.goto('gradebook/'),
  gradebook: async (page) => {
    await openClassGradebook(page)
    await page.getByLabel('Override for Chloé Martin').fill('4')
  },
  'gradebook-long-text': (page) =>
    openWithFiles(page, 'gradebook/', [
      createEmlFile(buildResult(LONG_TITLE, 0, { testName: LONG_TITLE, items: LONG_ITEMS })),
      createEmlFile(buildResult('ليلى حسن', 1, { testName: LONG_TITLE, items: LONG_ITEMS })),
    ]),
  'gradebook-scale': async (page) => {
    await openClassGradebook(page)
    await pressButton(page, /^Grades:/)
    await page.getByLabel('Lowest percentage for 4').fill('85')
  },
  'gradebook-student': async (page) => {
    await openClassGradebook(page)
    await pressButton(page, 'Ben Olsen')
  },
  'gradebook-remove': async (page) => {
    await openClassGradebook(page)
    await pressButton(page, 'Emil Dahl')
    await pressButton(page, 'Remove result')
  },
  'gradebook-notices': openReturningGradebook,
  'gradebook-overview': async (page) => {
    await openReturningGradebook(page)
    await page.getByRole('radio', { name: 'Overview' }).check()
  },
}
