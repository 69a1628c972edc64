import { findMultiPartAnswers } from './multi-part-answers'

test.each(['big, large', 'big,large', 'big; large', 'big/large', '(to) run', '大きい、広い'])(
  'finds the answer %j',
  (answer) => {
    expect(findMultiPartAnswers([{ prompt: 'stor', answer }])).toEqual([{ prompt: 'stor', answer }])
  },
)

test.each(['big', 'ice cream', '0,5 mg', '120/80', 'Yes, please.', 'Excuse me, where is it?'])(
  'ignores the answer %j',
  (answer) => {
    expect(findMultiPartAnswers([{ prompt: 'stor', answer }])).toEqual([])
  },
)
