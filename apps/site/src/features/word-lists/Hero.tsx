import type { ReactElement } from 'react'

import styles from './Hero.module.css'

export function Hero(): ReactElement {
  return (
    <div className={styles.hero}>
      <div className="stack-tight">
        <h1>Word lists</h1>
        <p>
          Pick a list and open it in Tallyword. Every word you miss comes back until you know it.
        </p>
      </div>
      <svg className={styles.illustration} viewBox="0 0 300 170" aria-hidden>
        <g className={styles.tallyCard} transform="rotate(8 205 105)">
          <rect x="125" y="55" width="160" height="100" rx="20" />
          <path d="M205 85l-3 42M220 85l-3 42M235 85l-3 42M250 85l-3 42M191 118l70-25" />
        </g>
        <g className={styles.wordCard} transform="rotate(-7 95 65)">
          <rect x="15" y="15" width="160" height="100" rx="20" />
          <text x="95" y="74">
            ekorn
          </text>
        </g>
      </svg>
    </div>
  )
}
