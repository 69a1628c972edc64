export * from './build-word-list'
export * from './test-driver'
