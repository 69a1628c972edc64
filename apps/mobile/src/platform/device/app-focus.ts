import { AppState, Platform } from 'react-native'

import type { AppFocus } from '../app-focus'
import { skipRepeatedValues } from './skip-repeated-values'

export const deviceAppFocus: AppFocus = {
  onChange(listener) {
    const reportChange = skipRepeatedValues(listener, { initialValue: true })
    let focusState = { isForeground: true, hasWindowFocus: true }

    function updateFocusState(change: Partial<typeof focusState>): void {
      focusState = { ...focusState, ...change }
      reportChange(focusState.isForeground && focusState.hasWindowFocus)
    }

    const subscriptions = [
      AppState.addEventListener('change', (status) => {
        updateFocusState({ isForeground: status === 'active' })
      }),
    ]
    // An Android app stays 'active' under the notification shade, an overlay or split screen.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => updateFocusState({ hasWindowFocus: false })),
        AppState.addEventListener('focus', () => updateFocusState({ hasWindowFocus: true })),
      )
    }
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}
