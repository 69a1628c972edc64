export * from './build-attempt'
export * from './build-class-test'
export * from './build-test-result'
export * from './digest-sha256'
