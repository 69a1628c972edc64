import fc from 'fast-check'

import {
  answerCurrentItem,
  countRemainingItems,
  getRemainingItems,
  getRunProgress,
  replaceMissedItem,
  startRun,
} from '.'

// With this value a shuffle keeps the order, and a repeated item goes to the end of the queue.
const getMaxRandom = () => 0.999

const randomArbitrary = fc
  .infiniteStream(fc.nat(999))
  .map((stream) => () => stream.next().value / 1000)
const owedCountsArbitrary = fc.array(fc.nat(4), { minLength: 1, maxLength: 30, size: 'max' })

function buildItems(owedCounts) {
  return owedCounts.map((owedCount, index) => ({
    id: String(index),
    owedCount,
    totalMissCount: owedCount,
    lastRunStartedAt: null,
  }))
}

function getIds(items) {
  return items.map((item) => item.id)
}

function answerItems(run, outcomes) {
  return outcomes.reduce(
    (state, isCorrect) => answerCurrentItem(state, isCorrect, getMaxRandom).run,
    run,
  )
}

/** Answers with `outcomes`, then correctly to the end. Returns the run before each answer. */
function completeRun(initialRun, outcomes, getRandom) {
  const states = []
  for (let run = initialRun; run.queue.length > 0;) {
    const isCorrect = outcomes[states.length] ?? true
    states.push(run)
    run = answerCurrentItem(run, isCorrect, getRandom).run
  }
  return states
}

function assertForAnyRun(mode, assertStates) {
  fc.assert(
    fc.property(
      owedCountsArbitrary,
      fc.array(fc.boolean()),
      randomArbitrary,
      (owedCounts, outcomes, getRandom) => {
        const items = buildItems(owedCounts)
        assertStates(completeRun(startRun(mode, items, getRandom), outcomes, getRandom), items)
      },
    ),
    { seed: 1 },
  )
}

describe("mode 'all'", () => {
  test('asks each item once', () => {
    assertForAnyRun('all', (states, items) => {
      expect(states.map((run) => run.queue[0].id).sort()).toEqual(getIds(items).sort())
    })
  })

  test('shuffles the items', () => {
    expect(getIds(startRun('all', buildItems([0, 0, 0]), () => 0).queue)).toEqual(['1', '2', '0'])
  })

  test('asks unreached items first, then those reached longest ago', () => {
    const [first, second, third] = buildItems([0, 0, 0])
    const items = [
      { ...first, lastRunStartedAt: 2000 },
      { ...second, lastRunStartedAt: 1000 },
      third,
    ]

    expect(getIds(startRun('all', items, getMaxRandom).queue)).toEqual(['2', '1', '0'])
  })

  test('collects the missed items with their new counts', () => {
    const run = answerItems(startRun('all', buildItems([0, 2]), getMaxRandom), [true, false])

    expect(run.missedItems).toMatchObject([{ id: '1', owedCount: 3 }])
  })

  test('measures progress in answered items', () => {
    const run = answerItems(startRun('all', buildItems([0, 0, 0, 0]), getMaxRandom), [false])

    expect(getRunProgress(run)).toBe(0.25)
  })

  test('drops a deleted item from the missed items', () => {
    const run = answerItems(startRun('all', buildItems([0, 0]), getMaxRandom), [false, false])

    expect(getIds(replaceMissedItem(run, '0', null).missedItems)).toEqual(['1'])
  })
})

describe("mode 'mistakes'", () => {
  test('asks exactly the owed items', () => {
    assertForAnyRun('mistakes', (states, items) => {
      const owedIds = getIds(items.filter((item) => item.owedCount > 0))

      expect(new Set(states.map((run) => run.queue[0].id))).toEqual(new Set(owedIds))
    })
  })

  test('never asks an item twice in a row while another is owed', () => {
    assertForAnyRun('mistakes', (states) => {
      const repeats = states.filter(
        (run, index) => run.queue[0].id === states[index - 1]?.queue[0].id,
      )

      expect(repeats.filter((run) => countRemainingItems(run) > 1)).toEqual([])
    })
  })

  test('n misses need exactly n correct answers', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 50 }), (missCount) => {
        const runAfterFirstMiss = startRun('mistakes', buildItems([1]), getMaxRandom)
        const run = answerItems(runAfterFirstMiss, Array(missCount - 1).fill(false))

        expect(completeRun(run, [], getMaxRandom)).toHaveLength(missCount)
      }),
      { seed: 1 },
    )
  })

  test('repeats a missed item within 8 answers in a long mistake list', () => {
    const run = startRun('mistakes', buildItems(Array(500).fill(1)), getMaxRandom)

    expect(answerItems(run, [false, ...Array(7).fill(true)]).queue[0].id).toBe('0')
  })

  test('counts the items that left the mistake list', () => {
    const run = answerItems(startRun('mistakes', buildItems([1, 2]), getMaxRandom), [true, true])

    expect(run.clearedItemCount).toBe(1)
  })

  test('measures progress in owed answers, those of pending items included', () => {
    const run = startRun('mistakes', buildItems(Array(10).fill(2)), getMaxRandom)

    expect(getRunProgress(answerItems(run, [true, true]))).toBe(0.1)
  })

  describe('after a miss', () => {
    const run = answerItems(startRun('mistakes', buildItems([1, 1]), getMaxRandom), [false])
    const missedItem = run.queue[1]

    test('asks an edited item with its new text', () => {
      const editedRun = replaceMissedItem(run, '0', { ...missedItem, answer: 'edited' })

      expect(getRemainingItems(editedRun)).toMatchObject([
        { id: '1' },
        { id: '0', answer: 'edited' },
      ])
    })

    test('does not ask a deleted item', () => {
      expect(getIds(getRemainingItems(replaceMissedItem(run, '0', null)))).toEqual(['1'])
    })

    test('asks a restored item again', () => {
      const restoredRun = replaceMissedItem(replaceMissedItem(run, '0', null), '0', missedItem)

      expect(getIds(getRemainingItems(restoredRun))).toEqual(['1', '0'])
    })
  })
})
