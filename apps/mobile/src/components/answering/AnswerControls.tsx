import { isBlankText } from '@tallyword/core'
import { useFocusEffect } from 'expo-router'
import { useCallback, useRef, useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInput } from 'react-native'

import { sizes, spacing } from '../../theme'
import { Button } from '../Button'
import { TextField, VERBATIM_INPUT_PROPS } from '../TextField'
import { useSubmitGuard } from './use-submit-guard'

interface ControlAction {
  label: string
  onPress: () => Promise<void> | void
}

interface InputOverlay {
  content: ReactNode
  /** Also run by the Return key. */
  primaryAction: ControlAction
  secondaryAction?: ControlAction
}

interface AnswerControlsProps {
  submitLabel: string
  /** Stores the answer, which is empty for "Don't know". If it rejects, the text is kept. */
  onAnswer: (givenAnswer: string) => Promise<unknown>
  initialText?: string
  onChangeText?: (text: string) => void
  isContextMenuHidden?: boolean
  /** Covers the input, which stays mounted and focused so that the keyboard stays open. */
  overlay?: InputOverlay | null
}

/** The answer input and its buttons. It owns the text, so a keystroke renders nothing else. */
export function AnswerControls({
  submitLabel,
  onAnswer,
  initialText = '',
  onChangeText,
  isContextMenuHidden,
  overlay,
}: AnswerControlsProps): JSX.Element {
  const { t } = useTranslation()
  const inputRef = useRef<TextInput>(null)
  const [text, setText] = useState(initialText)
  const [errorMessage, setErrorMessage] = useState<string>()
  const { runAction, isTapBlocked } = useSubmitGuard()
  useFocusEffect(useCallback(() => inputRef.current?.focus(), []))

  function changeText(nextText: string): void {
    setText(nextText)
    setErrorMessage(undefined)
    onChangeText?.(nextText)
  }

  async function saveAnswer(givenAnswer: string): Promise<void> {
    try {
      await onAnswer(givenAnswer)
      changeText('')
    } catch {
      setErrorMessage(t('common.saveError'))
    }
  }

  function pressAction(action: ControlAction): void {
    inputRef.current?.focus()
    void runAction(action.onPress)
  }

  const isPrimaryDisabled = !overlay && isBlankText(text)
  const { primaryAction, secondaryAction } = overlay ?? {
    primaryAction: { label: submitLabel, onPress: () => saveAnswer(text) },
    secondaryAction: { label: t('practice.answering.dontKnow'), onPress: () => saveAnswer('') },
  }
  return (
    <>
      <View style={overlay && styles.overlayArea}>
        {/* If this view were flattened, a style change would reparent the input and blur it. */}
        <View
          collapsable={false}
          aria-hidden={Boolean(overlay)}
          style={overlay && styles.coveredInput}
        >
          <TextField
            ref={inputRef}
            label={t('practice.answering.inputLabel')}
            isLabelHidden
            placeholder={t('practice.answering.inputPlaceholder')}
            errorMessage={errorMessage}
            value={text}
            onChangeText={overlay ? undefined : changeText}
            onSubmitEditing={isPrimaryDisabled ? undefined : () => pressAction(primaryAction)}
            {...VERBATIM_INPUT_PROPS}
            autoFocus
            contextMenuHidden={isContextMenuHidden}
            disableFullscreenUI
            enterKeyHint="go"
            submitBehavior="submit"
            // The older form of submitBehavior, which react-native-web still reads.
            blurOnSubmit={false}
          />
        </View>
        {overlay?.content}
      </View>
      <View style={[styles.buttonRow, isTapBlocked && styles.tapBlocked]}>
        {secondaryAction && (
          <Button
            variant="text"
            label={secondaryAction.label}
            onPress={() => pressAction(secondaryAction)}
            style={styles.secondaryButton}
          />
        )}
        <Button
          label={primaryAction.label}
          isDisabled={isPrimaryDisabled}
          onPress={() => pressAction(primaryAction)}
          style={styles.primaryButton}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  overlayArea: { flexShrink: 1, minHeight: sizes.field },
  coveredInput: { position: 'absolute', right: 0, bottom: 0, left: 0, opacity: 0 },
  buttonRow: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  tapBlocked: { pointerEvents: 'none' },
  secondaryButton: { minWidth: 120, maxWidth: '45%' },
  primaryButton: { flex: 1 },
})
