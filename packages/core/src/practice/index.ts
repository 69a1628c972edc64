export * from './apply-answer'
export * from './run'
export * from './shuffle'
