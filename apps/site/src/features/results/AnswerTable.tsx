import type { ResultAnswer } from '@tallyword/core'
import { Check, X } from 'lucide-react'
import type { ReactElement } from 'react'

import styles from './AnswerTable.module.css'

export function AnswerTable({ answers }: { answers: readonly ResultAnswer[] }): ReactElement {
  return (
    <div className="card">
      <table className="equal-columns">
        <thead>
          <tr>
            <th>Word</th>
            <th>Expected</th>
            <th>Given</th>
          </tr>
        </thead>
        <tbody>
          {answers.map(({ prompt, expectedAnswer, givenAnswer, isCorrect }, index) => {
            const Mark = isCorrect ? Check : X
            return (
              <tr key={index}>
                <td>
                  {index + 1}. <bdi>{prompt}</bdi>
                </td>
                <td dir="auto">{expectedAnswer}</td>
                <td>
                  <span className={styles.givenAnswer} data-tone={isCorrect ? 'success' : 'error'}>
                    <Mark
                      size={16}
                      strokeWidth={3}
                      role="img"
                      aria-label={isCorrect ? 'Correct' : 'Wrong'}
                    />
                    <bdi>{givenAnswer || '(no answer)'}</bdi>
                  </span>
                </td>
              </tr>
            )
          })}
        </tbody>
      </table>
    </div>
  )
}
