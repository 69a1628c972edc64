import type { ReactElement } from 'react'

import { ProgressBar } from '../../components/ProgressBar'
import styles from './MissedWords.module.css'
import { getMostMissedWords } from './rules/missed-words'
import type { GradedTest } from './rules/types'

export function MissedWords({ test }: { test: GradedTest }): ReactElement | null {
  if (!test.referenceResult) return null
  const words = getMostMissedWords(test)
  return (
    <section className="card stack-tight">
      <h3 className="label">Most missed words</h3>
      {words.length === 0 && <p>Nobody missed a word.</p>}
      <ol className={`unstyled-list ${styles.words}`}>
        {words.map(({ itemIndex, prompt, expectedAnswer, missCount, studentCount }) => (
          <li key={itemIndex}>
            <span>
              <bdi>{prompt}</bdi> <bdi className="caption">{expectedAnswer}</bdi>
            </span>
            <ProgressBar role="meter" label={prompt} fraction={missCount / studentCount} />
            <span className="caption">
              {missCount} of {studentCount}
            </span>
          </li>
        ))}
      </ol>
    </section>
  )
}
