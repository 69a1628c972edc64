import { Children, isValidElement, type JSX, type ReactNode } from 'react'
import { View } from 'react-native'

import { CardSegment } from './CardSegment'

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): JSX.Element {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} index={index} segmentCount={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  )
}
