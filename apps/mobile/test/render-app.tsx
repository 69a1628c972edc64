import path from 'node:path'
import { act, renderRouter, screen } from 'expo-router/testing-library'

import { AppProviders } from '../src/startup/AppProviders'

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app')

// Each round lets one chain of query, render and effect finish. Startup needs the most.
const FLUSH_ROUND_COUNT = 5

/** Advances the fake timers by `durationMs`, and lets the resulting queries and renders finish. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1))
  }
}

/** Renders the real routes on `device`, with Jest's fake timers on. */
export async function renderApp(device, initialUrl = '/') {
  const app = renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={device}>{children}</AppProviders>,
  })
  await advanceTime(0)
  return app
}

export async function restartApp(device, initialUrl = '/') {
  screen.unmount()
  return renderApp(device, initialUrl)
}
