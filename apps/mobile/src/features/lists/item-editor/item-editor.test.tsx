import { buildNumberedPairs, seedWordList } from '@tallyword/database/testing'
import { fireEvent, screen } from 'expo-router/testing-library'

import { advanceTime, createTestDevice, fillField, pressButton, renderApp } from '../../../../test'

async function openEditor(buttonName, listOverrides) {
  const device = await createTestDevice()
  await renderApp(device, `/lists/${await seedWordList(device.database, listOverrides)}`)
  await pressButton(buttonName)
  return device
}

async function fillPair(prompt, answer) {
  await fillField(/^Prompt/, prompt)
  await fillField(/^Answer/, answer)
}

describe('adding', () => {
  test('Save stores the normalised text and returns to List detail', async () => {
    await openEditor('Add word')

    await fillPair(' polar  bear ', 'isbjørn\uFFFC')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'polar bear, isbjørn' })).toBeOnTheScreen()
  })

  test('a doubled tap on Save stores one item', async () => {
    await openEditor('Add word')
    await fillPair('wolf', 'ulv')

    fireEvent.press(screen.getByRole('button', { name: 'Save' }))
    fireEvent.press(screen.getByRole('button', { name: 'Save' }))
    await advanceTime(500)

    expect(screen.getAllByRole('button', { name: 'wolf, ulv' })).toHaveLength(1)
  })

  test('"Save & next" clears the fields', async () => {
    await openEditor('Add word')

    await fillPair('wolf', 'ulv')
    await pressButton('Save & next')

    expect(screen.getByLabelText(/^Prompt/)).toHaveDisplayValue('')
    expect(screen.getByLabelText(/^Answer/)).toHaveDisplayValue('')
  })

  test('Save with empty fields after "Save & next" closes the editor', async () => {
    await openEditor('Add word')
    await fillPair('wolf', 'ulv')
    await pressButton('Save & next')

    await pressButton('Save')

    expect(screen.getByRole('heading', { name: 'Animals' })).toBeOnTheScreen()
  })

  test('an answer over 200 characters shows the limit', async () => {
    await openEditor('Add word')

    await fillPair('wolf', 'u'.repeat(201))

    expect(screen.getByRole('alert')).toHaveTextContent('Too long. Use 200 characters or fewer.')
  })

  test('a failed write shows "Could not save" and keeps the text', async () => {
    const device = await openEditor('Add word')
    device.database.driver.failWrites()

    await fillPair('wolf', 'ulv')
    await pressButton('Save')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Answer/)).toHaveDisplayValue('ulv')
  })

  test('a full list names the limit', async () => {
    await openEditor('Add word', { items: buildNumberedPairs(2000) })

    expect(screen.getByText('This list is full. A list holds up to 2,000 words.')).toBeOnTheScreen()
  })
})

describe('leaving with unsaved text', () => {
  test('"Keep editing" keeps the text', async () => {
    await openEditor('Add word')
    await fillPair('wolf', '')

    await pressButton('Close')
    await pressButton('Keep editing')

    expect(screen.getByLabelText(/^Prompt/)).toHaveDisplayValue('wolf')
  })

  test('Discard returns to List detail', async () => {
    await openEditor('Add word')
    await fillPair('wolf', '')

    await pressButton('Close')
    await pressButton('Discard')

    expect(screen.getByRole('heading', { name: 'Animals' })).toBeOnTheScreen()
  })
})

describe('editing', () => {
  test('List detail shows the edited answer', async () => {
    await openEditor('dog, hund')

    await fillField(/^Answer/, 'en hund')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'dog, en hund' })).toBeOnTheScreen()
  })

  test('a deleted item leaves the list', async () => {
    await openEditor('dog, hund')

    await pressButton('Delete word')

    expect(screen.getByText('2 words')).toBeOnTheScreen()
  })

  test('Undo restores a deleted item with its counts', async () => {
    await openEditor(/^dog/, { items: [{ prompt: 'dog', answer: 'hund', owedCount: 2 }] })
    await pressButton('Delete word')

    await pressButton('Undo')

    expect(screen.getByRole('button', { name: 'dog, hund, 2 misses, 2 to go' })).toBeOnTheScreen()
  })
})

describe('Look up', () => {
  test('opens the translation site with the prompt as text', async () => {
    const device = await openEditor('Add word')

    await fillField(/^Prompt/, 'salt & pepper #1')
    await pressButton('Look up')

    expect(device.browser.openUrl).toHaveBeenCalledWith(
      'https://translate.google.com/?sl=en&tl=no&text=salt+%26+pepper+%231&op=translate',
    )
  })

  test('uses the languages of the item', async () => {
    const languagePair = { promptLang: 'de', answerLang: 'zh' }
    const device = await openEditor('Hund, 狗', {
      items: [{ prompt: 'Hund', answer: '狗', languagePair }],
    })

    await pressButton('Look up')

    expect(device.browser.openUrl).toHaveBeenCalledWith(expect.stringContaining('?sl=de&tl=zh-CN&'))
  })

  test('says that it needs a connection while offline', async () => {
    const device = await openEditor('dog, hund')
    device.connectivity.state.setValue(false)

    await pressButton('Look up')

    expect(screen.getByText('Lookup needs a connection')).toBeOnTheScreen()
  })
})
