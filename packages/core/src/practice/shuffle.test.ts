import { shuffleArray } from '.'

test('maps each sequence of random choices to a different permutation', () => {
  const randomSequences = [0, 0.4, 0.8].flatMap((first) =>
    [0, 0.5].map((second) => [first, second]),
  )

  const permutations = randomSequences.map((sequence) =>
    shuffleArray(['a', 'b', 'c'], () => sequence.shift()).join(''),
  )

  expect(permutations.sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba'])
})

test('leaves its input unchanged', () => {
  const values = [1, 2, 3]

  shuffleArray(values, () => 0)

  expect(values).toEqual([1, 2, 3])
})
