import { getItemLanguagePair, getLanguageName, type WordListContent } from '@tallyword/core'
import type { ReactElement } from 'react'

export function WordTable({ list }: { list: WordListContent }): ReactElement {
  const isMonolingual = list.promptLang === list.answerLang
  return (
    <table className="equal-columns">
      <thead>
        <tr>
          <th>{isMonolingual ? 'Prompt' : getLanguageName(list.promptLang)}</th>
          <th>{isMonolingual ? 'Answer' : getLanguageName(list.answerLang)}</th>
        </tr>
      </thead>
      <tbody>
        {list.items.map((item, index) => {
          const { promptLang, answerLang } = getItemLanguagePair(item, list)
          return (
            <tr key={index}>
              <td lang={promptLang} dir="auto">
                {item.prompt}
              </td>
              <td lang={answerLang} dir="auto">
                <strong>{item.answer}</strong>
              </td>
            </tr>
          )
        })}
      </tbody>
    </table>
  )
}
