import { EventEmitter } from 'node:events'
import { addEventListener } from 'expo-linking'
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser'

import { deviceBrowser } from './browser'

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }))
jest.mock('expo-web-browser', () => ({ dismissBrowser: jest.fn(), openBrowserAsync: jest.fn() }))

let linkEmitter

beforeEach(() => {
  jest.resetAllMocks()
  linkEmitter = new EventEmitter()
  addEventListener.mockImplementation((type, listener) => {
    linkEmitter.on(type, listener)
    return { remove: () => linkEmitter.off(type, listener) }
  })
})

test('dismisses the open browser when a link reaches the app', () => {
  openBrowserAsync.mockReturnValue(new Promise(() => {}))
  void deviceBrowser.openUrl('https://tallyword.example/')

  linkEmitter.emit('url')

  expect(dismissBrowser).toHaveBeenCalledTimes(1)
})

test('ignores a link after the browser has closed', async () => {
  await deviceBrowser.openUrl('https://tallyword.example/')

  linkEmitter.emit('url')

  expect(dismissBrowser).not.toHaveBeenCalled()
})
