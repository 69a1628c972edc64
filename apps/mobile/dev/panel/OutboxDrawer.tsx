import { setStringAsync } from 'expo-clipboard'
import type { JSX } from 'react'
import { Platform, Text, View } from 'react-native'

import type { SharedFile } from '../../src/platform/sharing'
import { openEntryInApp } from '../stand-ins/import-sources'
import { outbox, type OutboxEntry } from '../stand-ins/outbox'
import { panelStyles } from './panel-styles'
import { PanelButton } from './PanelButton'
import { useObservableValue } from './use-observable-value'

function downloadFile({ fileName, mimeType, text }: SharedFile): void {
  const anchor = document.createElement('a')
  anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  anchor.download = fileName
  anchor.click()
}

function OutboxRow({ entry }: { entry: OutboxEntry }): JSX.Element {
  const { title, text, file, isImportable } = entry
  return (
    <View role="listitem" style={panelStyles.group}>
      <Text style={panelStyles.text}>{title}</Text>
      <View style={panelStyles.buttons}>
        {isImportable && <PanelButton label="Open in app" onPress={() => openEntryInApp(entry)} />}
        {file && Platform.OS === 'web' && (
          <PanelButton label="Download" onPress={() => downloadFile(file)} />
        )}
        <PanelButton label="Copy" onPress={() => void setStringAsync(text)} />
      </View>
      <Text numberOfLines={20} style={panelStyles.mutedText}>
        {text}
      </Text>
    </View>
  )
}

export function OutboxDrawer(): JSX.Element {
  const entries = useObservableValue(outbox)
  if (entries.length === 0) {
    return (
      <Text style={[panelStyles.group, panelStyles.mutedText]}>
        What the app shares, mails or opens appears here.
      </Text>
    )
  }
  return (
    <View role="list">
      {entries.map((entry, index) => (
        <OutboxRow key={entries.length - index} entry={entry} />
      ))}
    </View>
  )
}
