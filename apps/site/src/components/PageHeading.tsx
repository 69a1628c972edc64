import type { ReactElement, ReactNode } from 'react'

interface PageHeadingProps {
  title: string
  description: string
  action?: ReactNode
}

export function PageHeading({ title, description, action }: PageHeadingProps): ReactElement {
  return (
    <div className="row space-between">
      <div>
        <h1>{title}</h1>
        <p className="muted">{description}</p>
      </div>
      {action}
    </div>
  )
}
