import { createFakeGuidedMode } from '../../test/fakes/device-state'
import { observeLock } from './observe-lock'

test('drops an initial read that resolves after a change', async () => {
  const guidedMode = createFakeGuidedMode('guidedAccess')
  const listener = jest.fn()

  observeLock(guidedMode, listener)
  guidedMode.state.setValue(true)
  await new Promise((resolve) => setTimeout(resolve))

  expect(listener.mock.calls).toEqual([[true]])
})
