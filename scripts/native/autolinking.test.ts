import { runJsonCommand } from './test/app-cli'

const apple = runJsonCommand('expo-modules-autolinking resolve --platform apple')
const android = runJsonCommand('expo-modules-autolinking resolve --platform android')

function findGuidedMode({ modules }) {
  return modules.find((module) => module.packageName === 'guided-mode')
}

test('links GuidedMode on iOS', () => {
  expect(findGuidedMode(apple)).toMatchObject({
    pods: [{ podName: 'GuidedMode' }],
    modules: [{ class: 'GuidedModeModule' }],
  })
})

test('links GuidedMode on Android', () => {
  expect(findGuidedMode(android)).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.tallyword.guidedmode.GuidedModeModule' }] }],
  })
})

test('compiles expo-sharing from its patched source on Android', () => {
  expect(android.configuration.buildFromSource).toEqual(['expo-sharing'])
})
