import {
  createClassTestLink,
  createListLink,
  encodeClassTest,
  EXAMPLE_LISTS,
  parseImport,
} from '@tallyword/core'
import { buildClassTest, digestSha256 } from '@tallyword/core/testing'

import { expect, test } from '../support/test'
import { downloadFile, pressButton } from './actions'

const [ANIMALS] = EXAMPLE_LISTS
const CLASS_TEST = buildClassTest({ name: 'Week 12', items: [{ prompt: 'fox', answer: 'rødrev' }] })

async function importAppLink(page) {
  const content = await page.getByRole('link', { name: 'Open in Tallyword' }).getAttribute('href')
  expect(content).toMatch(/^tallyword:\/\//)
  return parseImport({ content }, digestSha256)
}

async function importDownload(page) {
  const file = await downloadFile(page, 'Download')
  return parseImport({ content: await file.text() }, digestSha256)
}

test('search finds lists by the name of their language', async ({ page }) => {
  await page.goto('./')

  await page.getByRole('searchbox').fill('norsk')

  await expect(page.getByRole('listitem').getByRole('button')).toHaveText([
    'Animals in Norwegian',
    'Phrases in Norwegian, with du',
  ])
})

test('a preview opens and closes by keyboard, and returns the focus', async ({ page }) => {
  await page.goto('./')
  const listButton = page.getByRole('button', { name: ANIMALS.title })

  await listButton.press('Enter')
  await expect(page.getByRole('row', { name: 'squirrel ekorn' })).toBeVisible()
  await page.keyboard.press('Escape')

  await expect(listButton).toBeFocused()
})

for (const [actionName, importContent] of [
  ['app link', importAppLink],
  ['download', importDownload],
]) {
  test(`the app imports the ${actionName} of a public list`, async ({ page }) => {
    await page.goto('./')
    await pressButton(page, ANIMALS.title)

    expect(await importContent(page)).toMatchObject({ title: ANIMALS.title, items: ANIMALS.items })
  })

  test(`the app imports the ${actionName} of a shared class test`, async ({ page }) => {
    await page.goto(createClassTestLink(await encodeClassTest(CLASS_TEST, digestSha256), './'))

    expect(await importContent(page)).toEqual({ kind: 'classTest', classTest: CLASS_TEST })
  })
}

test('a shared list shows markup as text', async ({ page }) => {
  await page.goto(
    createListLink({ ...ANIMALS, items: [{ prompt: '<b>bold</b>', answer: '=1+1' }] }, './'),
  )

  await expect(page.getByRole('cell')).toHaveText(['<b>bold</b>', '=1+1'])
})

test('a shared link opens after a messaging app has added a query', async ({ page }) => {
  await page.goto(createListLink(ANIMALS, './').replace('#', '?fbclid=1#'))

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(ANIMALS.title)
})

test('a shared class test shows only its name and size', async ({ page }) => {
  await page.goto(createClassTestLink(await encodeClassTest(CLASS_TEST, digestSha256), './'))

  await expect(page.getByRole('main')).toContainText(/Week 12\s*1 word/)
  await expect(page.getByRole('main')).not.toContainText(/fox|rødrev/)
})

for (const [description, link] of [
  ['half', createListLink(ANIMALS, './').slice(0, 200)],
  ['none', 'open/'],
]) {
  test(`a link with ${description} of its fragment says that it is cut off`, async ({ page }) => {
    await page.goto(link)

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('This link is cut off')
  })
}

for (const topicId of ['classroom-tablets', 'sending-account', 'saving-results', 'privacy']) {
  test(`help/#${topicId} scrolls to its topic`, async ({ page }) => {
    await page.goto(`help/#${topicId}`)

    await expect(page.locator(`#${topicId}`)).toBeInViewport()
  })
}
