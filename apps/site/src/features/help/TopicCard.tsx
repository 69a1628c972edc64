import type { ReactElement } from 'react'

import { IconRow } from '../../components/IconRow'
import styles from './TopicCard.module.css'
import type { HelpTopic } from './types'

export function TopicCard({ topic }: { topic: HelpTopic }): ReactElement {
  const { id, icon, title, introduction, steps, definitions, note } = topic
  return (
    <article id={id} className={`card stack ${styles.topic}`}>
      <IconRow icon={icon}>
        <h3>{title}</h3>
      </IconRow>
      {introduction && <p>{introduction}</p>}
      {steps && (
        <ol className="stack-tight">
          {steps.map((step) => (
            <li key={step}>{step}</li>
          ))}
        </ol>
      )}
      {definitions && (
        <dl className="divided">
          {Object.entries(definitions).map(([term, description]) => (
            <div key={term}>
              <dt>
                <strong>{term}</strong>
              </dt>
              <dd className="muted">{description}</dd>
            </div>
          ))}
        </dl>
      )}
      {note && <p className={`caption ${styles.note}`}>{note}</p>}
    </article>
  )
}
