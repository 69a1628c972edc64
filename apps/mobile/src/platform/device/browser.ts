import { addEventListener } from 'expo-linking'
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser'

import type { Browser } from '../browser'

export const deviceBrowser: Browser = {
  async openUrl(url) {
    // On iOS the browser covers the app until it is dismissed, also after a page links back to
    // the app. On Android it is another activity, and openBrowserAsync resolves at once.
    const subscription = addEventListener('url', () => void dismissBrowser())
    try {
      await openBrowserAsync(url)
    } finally {
      subscription.remove()
    }
  },
}
