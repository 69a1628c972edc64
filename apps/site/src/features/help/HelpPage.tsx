import type { ReactElement } from 'react'

import { PageHeading } from '../../components/PageHeading'
import { HELP_SECTIONS } from './help-sections'
import styles from './HelpPage.module.css'
import { TopicCard } from './TopicCard'

export function HelpPage(): ReactElement {
  return (
    <>
      <PageHeading title="Help" description="Short guides for learners, students and teachers." />
      <div className={styles.columns}>
        <nav className={`stack-tight ${styles.contents}`} aria-label="Help topics">
          {HELP_SECTIONS.map(({ title, topics }) => (
            <div key={title} className="card">
              <p className="label">{title}</p>
              {topics.map((topic) => (
                <a key={topic.id} href={`#${topic.id}`}>
                  <topic.icon size={18} />
                  {topic.title}
                </a>
              ))}
            </div>
          ))}
        </nav>
        <div className={`stack ${styles.sections}`}>
          {HELP_SECTIONS.map(({ title, topics }) => (
            <section key={title} className="stack">
              <h2>{title}</h2>
              {topics.map((topic) => (
                <TopicCard key={topic.id} topic={topic} />
              ))}
            </section>
          ))}
        </div>
      </div>
    </>
  )
}
