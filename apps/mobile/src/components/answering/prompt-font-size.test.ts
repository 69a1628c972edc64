import { getPromptFontSize } from './prompt-font-size'

test.each([
  ['a short word', 'hedgehog', 200, 36],
  ['a short word in a low card', 'hedgehog', 40, 28],
  ['a word wider than the card', 'Krankenversicherung', 200, 24],
  ['a sentence', 'Could you tell me the way to the railway station, please?', 160, 28],
  ['Japanese, which breaks without spaces', 'おはようございます。今日はいい天気ですね。', 200, 36],
  ['text that has to scroll', 'word '.repeat(40), 80, 17],
])('sizes %s', (_description, text, height, expectedFontSize) => {
  expect(getPromptFontSize(text, { width: 300, height }, 36)).toBe(expectedFontSize)
})
