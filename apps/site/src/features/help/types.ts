import type { LucideIcon } from 'lucide-react'

export interface HelpTopic {
  /** The URL fragment. The app and the other pages link to some of these. */
  id: string
  icon: LucideIcon
  title: string
  introduction?: string
  /** To be done in order. */
  steps?: string[]
  /** Alternatives or facts, by their name. */
  definitions?: Record<string, string>
  note?: string
}

export interface HelpSection {
  title: string
  topics: HelpTopic[]
}
