export * from './create-test-device'
export * from './render-app'
export * from './user-actions'
