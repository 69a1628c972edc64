import type { MatchingOptions } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconComponent } from './icon-component'
import { RowGroup } from './RowGroup'
import { SwitchRow } from './SwitchRow'
import { Text } from './Text'

function createGlyphIcon(glyphs: string): IconComponent {
  return function GlyphIcon({ color }) {
    return (
      <Text variant="cardTitle" allowFontScaling={false} style={{ color }}>
        {glyphs}
      </Text>
    )
  }
}

const OPTION_ROWS = [
  { optionName: 'ignoreCase', icon: createGlyphIcon('Aa') },
  { optionName: 'ignoreAccents', icon: createGlyphIcon('é') },
  { optionName: 'trimPunctuation', icon: createGlyphIcon('?!') },
] as const

interface MatchingOptionRowsProps {
  value: MatchingOptions
  onChange: (matchingOptions: MatchingOptions) => void
}

export function MatchingOptionRows({ value, onChange }: MatchingOptionRowsProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <RowGroup>
      {OPTION_ROWS.map(({ optionName, icon }) => (
        <SwitchRow
          key={optionName}
          icon={icon}
          title={t(`common.matching.${optionName}.title`)}
          description={t(`common.matching.${optionName}.example`)}
          value={value[optionName]}
          onChange={(isEnabled) => onChange({ ...value, [optionName]: isEnabled })}
        />
      ))}
    </RowGroup>
  )
}
