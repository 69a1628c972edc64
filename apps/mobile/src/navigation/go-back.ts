import { router } from 'expo-router'

/** Returns to the previous screen, or to Lists if a link opened the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
