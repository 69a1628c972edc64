export * from './attempts'
export * from './class-tests'
export * from './results'
