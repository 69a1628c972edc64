import { splitIntoLists } from './split-list'

function buildContent(title, itemCount) {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    prompt: `${index}`,
    answer: 'a',
  }))
  return { title, promptLang: 'en', answerLang: 'no', items }
}

test('keeps 2,000 items in one list without a number', () => {
  expect(splitIntoLists(buildContent('Terms', 2000))).toMatchObject([{ title: 'Terms' }])
})

test('puts item 2,001 in a second numbered list', () => {
  expect(splitIntoLists(buildContent('Terms', 2001))).toMatchObject([
    { title: 'Terms (1/2)', items: { length: 2000 } },
    { title: 'Terms (2/2)', items: [{ prompt: '2000' }] },
  ])
})

test('shortens a 60-character title to make room for the number', () => {
  const [firstList] = splitIntoLists(buildContent('x'.repeat(60), 2001))

  expect(firstList.title).toBe(`${'x'.repeat(54)} (1/2)`)
})
