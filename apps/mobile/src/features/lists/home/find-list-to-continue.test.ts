import { findListToContinue } from './find-list-to-continue'

test('returns the most recently practised list that has mistakes', () => {
  const list = findListToContinue([
    { id: 'unpractised', mistakeCount: 1, lastPractisedAt: null },
    { id: 'older', mistakeCount: 5, lastPractisedAt: 100 },
    { id: 'newer', mistakeCount: 1, lastPractisedAt: 200 },
    { id: 'learnt', mistakeCount: 0, lastPractisedAt: 300 },
  ])

  expect(list.id).toBe('newer')
})

test('returns undefined if no list has mistakes', () => {
  expect(findListToContinue([{ mistakeCount: 0, lastPractisedAt: 100 }])).toBeUndefined()
})
