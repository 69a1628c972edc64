export * from './answer-diff'
export * from './answer-hint'
export * from './compare'
export * from './options'
