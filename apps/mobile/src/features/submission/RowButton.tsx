import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { Button, type ButtonProps } from '../../components/Button'
import { spacing } from '../../theme'

/** A text button at the end of a row. Its touch target extends into the row's padding. */
export function RowButton(props: ButtonProps): JSX.Element {
  return <Button variant="text" style={styles.button} {...props} />
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
})
