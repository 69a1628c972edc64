import path from 'node:path'

import { readFixture } from '../../apps/site/test/fixtures'
import { ROOT_DIRECTORY } from '../support/base-config'
import { expect, test } from '../support/test'
import { chooseFiles, downloadFile } from './actions'

let server
let siteUrl

test.beforeAll(async () => {
  const { build, preview } = await import('vite')
  const config = {
    root: path.join(ROOT_DIRECTORY, 'apps/site'),
    logLevel: 'warn',
    build: { outDir: test.info().outputPath('site'), emptyOutDir: true },
  }
  await build(config)
  server = await preview({ ...config, base: '/school/words/', preview: { port: 0 } })
  siteUrl = server.resolvedUrls.local[0]
})

test.afterAll(() => server.close())

test('every page of the build loads under a base path, and requests nothing outside it', async ({
  page,
}) => {
  const requestUrls = []
  page.on('request', (request) => requestUrls.push(request.url()))

  await page.goto(`${siteUrl}open/`)
  for (const name of ['Word lists', 'Check a result', 'Gradebook', 'Help']) {
    await page.getByRole('link', { name, exact: true }).click()
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name)
  }

  expect(requestUrls.filter((url) => !url.startsWith(siteUrl))).toEqual([])
})

test('the Content-Security-Policy refuses fetch', async ({ context }) => {
  // A page of its own, because the refusal is logged as a console error.
  const page = await context.newPage()
  await page.goto(siteUrl)

  await expect(page.evaluate(() => fetch('./'))).rejects.toThrow('Failed to fetch')
})

test('the libraries that load on demand run under the Content-Security-Policy', async ({
  page,
}) => {
  await page.goto(`${siteUrl}gradebook/`)

  await chooseFiles(page, [readFixture('outlook-forward.msg'), readFixture('v1/gradebook.xlsx')])

  await expect(page.getByRole('status')).toHaveText(
    'Read 1 test from your gradebook. Read 1 result e-mail, none changed.',
  )
  expect((await downloadFile(page, 'Download spreadsheet')).name).toMatch(/\.xlsx$/)
})
