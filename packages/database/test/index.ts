export * from './build-word-list'
export * from './insert-attempt'
export * from './test-driver'
