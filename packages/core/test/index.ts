export * from './build-test-result'
export * from './digest-sha256'
