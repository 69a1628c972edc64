import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import { IconRow } from './IconRow'
import type { Tone } from './tone'

interface InfoCardsProps {
  title: string
  cards: readonly { icon: LucideIcon; tone?: Tone; title: string; text: ReactNode }[]
}

export function InfoCards({ title, cards }: InfoCardsProps): ReactElement {
  return (
    <section className="stack-tight spaced">
      <h2 className="label">{title}</h2>
      <ul className="unstyled-list card-grid">
        {cards.map((card) => (
          <li key={card.title} className="card stack-tight">
            <IconRow icon={card.icon} tone={card.tone}>
              <h3>{card.title}</h3>
            </IconRow>
            <p className="muted">{card.text}</p>
          </li>
        ))}
      </ul>
    </section>
  )
}
