import { EventEmitter } from 'node:events'
import { AppState, Platform } from 'react-native'

import { deviceAppFocus } from './app-focus'

function observeFocus(platform) {
  const emitter = new EventEmitter()
  jest.replaceProperty(Platform, 'OS', platform)
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, handler) => {
    emitter.on(type, handler)
    return { remove: () => emitter.off(type, handler) }
  })
  const reportedValues = []
  const unsubscribe = deviceAppFocus.onChange((isFocused) => reportedValues.push(isFocused))
  const emitEvent = (name) =>
    ['blur', 'focus'].includes(name) ? emitter.emit(name) : emitter.emit('change', name)
  return { emitEvent, reportedValues, unsubscribe }
}

afterEach(() => jest.restoreAllMocks())

test.each([
  ['ios', ['inactive', 'background', 'active']],
  ['ios', ['inactive', 'active']],
  ['android', ['blur', 'background', 'active', 'focus']],
  ['android', ['background', 'blur', 'focus', 'active']],
  ['android', ['blur', 'focus']],
])('reports one loss and one return on %s for %j', (platform, eventNames) => {
  const { emitEvent, reportedValues } = observeFocus(platform)

  eventNames.forEach(emitEvent)

  expect(reportedValues).toEqual([false, true])
})

test('reports no return while an overlay keeps the window focus', () => {
  const { emitEvent, reportedValues } = observeFocus('android')

  emitEvent('blur')
  emitEvent('background')
  emitEvent('active')

  expect(reportedValues).toEqual([false])
})

test('reports no return for the activation at launch', () => {
  const { emitEvent, reportedValues } = observeFocus('ios')

  emitEvent('active')

  expect(reportedValues).toEqual([])
})

test.each(['blur', 'background'])('ignores %s after unsubscribing', (eventName) => {
  const { emitEvent, reportedValues, unsubscribe } = observeFocus('android')

  unsubscribe()
  emitEvent(eventName)

  expect(reportedValues).toEqual([])
})
