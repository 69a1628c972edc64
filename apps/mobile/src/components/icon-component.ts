import type { ComponentType } from 'react'

/** A Lucide icon, or a component that takes the same two props. */
export type IconComponent = ComponentType<{ color: string; size: number }>
