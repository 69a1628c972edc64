export const classTest = {} as const
