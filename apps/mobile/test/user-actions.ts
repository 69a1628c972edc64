import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library'

import { advanceTime } from './render-app'

// Longer than a dialog's closing animation.
const TIME_BETWEEN_ACTIONS_MS = 400

const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener')

export async function pressControl(role, name) {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime })
  await user.press(await screen.findByRole(role, { name }))
  await advanceTime(TIME_BETWEEN_ACTIONS_MS)
}

export function pressButton(name) {
  return pressControl('button', name)
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await advanceTime(0)
}

/** Delivers `url` to the running app, as the system does for a link, a file or a share. */
export async function openLink(url) {
  const [, listener] = addLinkListener.mock.lastCall
  await act(async () => listener({ url }))
  await advanceTime(TIME_BETWEEN_ACTIONS_MS)
}
