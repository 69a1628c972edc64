import { type ReactElement, useId } from 'react'

import styles from './ChipGroup.module.css'

interface ChipGroupProps<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  selectedValue: Value
  onSelect: (value: Value) => void
}

/** A single choice, built on radio buttons so that the arrow keys move the selection. */
export function ChipGroup<Value extends string | null>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const groupName = useId()
  return (
    <div className={`row ${styles.group}`} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <label key={option.value} className={styles.chip}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === selectedValue}
            onChange={() => onSelect(option.value)}
          />
          <bdi>{option.label}</bdi>
        </label>
      ))}
    </div>
  )
}
