import NetInfo from '@react-native-community/netinfo'

import { createDeviceConnectivity } from './connectivity'

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValueOnce({ isConnected, isInternetReachable: false })

  expect(await createDeviceConnectivity().isOnline()).toBe(expected)
})

test('reports only changes between online and offline', () => {
  const reportedValues = []
  createDeviceConnectivity().onChange((isOnline) => reportedValues.push(isOnline))
  const [emitState] = NetInfo.addEventListener.mock.lastCall

  for (const isConnected of [null, true, false, false, true, true]) emitState({ isConnected })

  expect(reportedValues).toEqual([false, true])
})

test('disables the reachability requests', () => {
  createDeviceConnectivity()

  const [configuration] = NetInfo.configure.mock.lastCall
  expect(configuration.reachabilityShouldRun()).toBe(false)
})
