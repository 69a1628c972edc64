import { parseImport } from '@tallyword/core'
import { buildNumberedPairs, seedWordList } from '@tallyword/database/testing'
import { setStringAsync } from 'expo-clipboard'
import { screen } from 'expo-router/testing-library'

import { advanceTime, createTestDevice, pressButton, renderApp } from '../../../test'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const PLAIN_TEXT = 'Animals\ndog;hund\ncat;katt\nbear;bjørn'

async function openExportSheet(listOverrides) {
  const device = await createTestDevice()
  const listId = await seedWordList(device.database, listOverrides)
  await renderApp(device, `/lists/${listId}`)
  await pressButton('Export')
  return device
}

describe('formats', () => {
  test('shares plain text as a message', async () => {
    const { sharing } = await openExportSheet()

    await pressButton(/^Plain text/)

    expect(sharing.shareText.mock.calls).toEqual([[PLAIN_TEXT]])
  })

  test('shares plain text as a file', async () => {
    const { sharing } = await openExportSheet()

    await pressButton(/^Text file/)

    expect(sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'Animals.txt',
      mimeType: 'text/plain',
      text: PLAIN_TEXT,
    })
  })

  test('shares a list file without the miss counts', async () => {
    const items = [{ prompt: 'dog', answer: 'hund', owedCount: 2, totalMissCount: 3 }]
    const { sharing } = await openExportSheet({ items })

    await pressButton(/^List file/)

    const [file] = sharing.shareFile.mock.lastCall
    expect(file.fileName).toBe('Animals.twlist')
    expect(JSON.parse(file.text).items).toEqual([{ prompt: 'dog', answer: 'hund' }])
  })

  test('shares a site link that imports as the same list', async () => {
    const items = [{ prompt: 'bear', answer: 'bjørn' }]
    const { sharing, digestSha256 } = await openExportSheet({ items })

    await pressButton(/^Link/)

    const [link] = sharing.shareText.mock.lastCall
    expect(link).toMatch(/^https:\/\/tallyword\.example\/open\/#/)
    expect(await parseImport({ content: link }, digestSha256)).toMatchObject({
      title: 'Animals',
      languagePair: { promptLang: 'en', answerLang: 'no' },
      items,
    })
  })

  test('closes the sheet after a choice', async () => {
    await openExportSheet()

    await pressButton(/^List file/)
    await advanceTime(1000)

    expect(screen.queryByRole('heading', { name: 'Export “Animals”' })).not.toBeOnTheScreen()
  })

  test('reports a share sheet that fails to open', async () => {
    const { sharing } = await openExportSheet()
    sharing.shareFile.mockRejectedValue(new Error('No space left on device'))

    await pressButton(/^List file/)

    expect(screen.getByText('Could not open the share sheet')).toBeOnTheScreen()
  })
})

describe('limits', () => {
  test('disables the link for a long list', async () => {
    await openExportSheet({ items: buildNumberedPairs(600) })

    expect(screen.getByRole('button', { name: /^Link, Too long for a link/ })).toBeDisabled()
  })

  test('disables the message above 60,000 characters', async () => {
    const items = Array(151).fill({ prompt: 'p'.repeat(200), answer: 'a'.repeat(200) })
    await openExportSheet({ items })

    expect(screen.getByRole('button', { name: /^Plain text, Too long/ })).toBeDisabled()
  })

  test('offers no format for an empty list', async () => {
    await openExportSheet({ items: [] })

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^List file/ })).not.toBeOnTheScreen()
  })
})

describe('Submit to public page', () => {
  test('says that the list becomes public before sending anything', async () => {
    const { mailComposer } = await openExportSheet()

    await pressButton(/^Submit to public page/)

    expect(screen.getByRole('heading', { name: 'Make this list public?' })).toBeOnTheScreen()
    expect(mailComposer.composeMail).not.toHaveBeenCalled()
  })

  test('composes an e-mail with the list file attached', async () => {
    const { mailComposer } = await openExportSheet()

    await pressButton(/^Submit to public page/)
    await pressButton('Write e-mail')

    expect(mailComposer.composeMail).toHaveBeenCalledWith({
      to: 'lists@tallyword.example',
      subject: 'Word list for the public page: Animals',
      body: expect.stringContaining('English to Norwegian · 3 words'),
      attachment: expect.objectContaining({ fileName: 'Animals.twlist' }),
    })
  })

  test('copies the address and uses the share sheet when there is no mail account', async () => {
    const { mailComposer, sharing } = await openExportSheet()
    mailComposer.isAvailable.mockResolvedValue(false)

    await pressButton(/^Submit to public page/)
    await pressButton('Copy address and share')

    expect(setStringAsync).toHaveBeenCalledWith('lists@tallyword.example')
    expect(sharing.shareFile.mock.lastCall[0].fileName).toBe('Animals.twlist')
  })

  test('reports a mail app that fails to open', async () => {
    const { mailComposer } = await openExportSheet()
    mailComposer.composeMail.mockRejectedValue(new Error('No view controller'))

    await pressButton(/^Submit to public page/)
    await pressButton('Write e-mail')

    expect(screen.getByText('Could not open the mail app')).toBeOnTheScreen()
  })
})
