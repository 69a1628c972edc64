import { findStandInSources } from './stand-in-sources'

test.each([
  '/apps/mobile/dev/index.tsx',
  '/apps/mobile/test/fakes/clock.ts',
  '/apps/mobile/src/app/index.test.tsx',
  '/packages/core/test/index.ts',
  '\\apps\\mobile\\dev\\index.tsx',
])('reports %s', (sourcePath) => {
  expect(findStandInSources([sourcePath])).toEqual([sourcePath])
})

test.each([
  '/apps/mobile/src/app/class-test/run.tsx',
  '/apps/mobile/src/platform/device/clock.ts',
  '/node_modules/library/dev/index.js',
])('accepts %s', (sourcePath) => {
  expect(findStandInSources([sourcePath])).toEqual([])
})
