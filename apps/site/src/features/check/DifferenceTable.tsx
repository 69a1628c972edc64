import type { ResultDifference } from '@tallyword/core'
import { diffArrays } from 'diff'
import type { ReactElement, ReactNode } from 'react'

// Comparing is quadratic, and an edited line can be of any length.
const MAX_EDIT_LENGTH = 200

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}]+|./gu) ?? []
}

/** Returns `text` with the words that `otherText` lacks wrapped in `Mark`. */
function markWords(text: string, otherText: string, Mark: 'del' | 'ins'): ReactNode {
  if (!text) return <span className="muted">(nothing)</span>
  const changes = diffArrays(splitWords(text), splitWords(otherText), {
    maxEditLength: MAX_EDIT_LENGTH,
  })
  if (!changes) return <Mark>{text}</Mark>
  return changes
    .filter((change) => !change.added)
    .map(({ removed, value }, index) =>
      removed ? <Mark key={index}>{value.join('')}</Mark> : value.join(''),
    )
}

export function DifferenceTable({
  differences,
}: {
  differences: ResultDifference[]
}): ReactElement {
  return (
    <div className="card">
      <table className="equal-columns" aria-label="Differences">
        <thead>
          <tr>
            <th>Where</th>
            <th>The e-mail says</th>
            <th>The app sent</th>
          </tr>
        </thead>
        <tbody>
          {differences.map(({ location, claimedText, actualText }, index) => (
            <tr key={index}>
              <th scope="row">{location}</th>
              <td>{markWords(claimedText, actualText, 'del')}</td>
              <td>{markWords(actualText, claimedText, 'ins')}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}
