import { router } from 'expo-router'
import { useEffect } from 'react'

import { useDependencies } from '../../platform/dependencies'
import { createImportPath, SHARE_URL } from './incoming-url'

/**
 * Opens Import for content that was shared before the router mounted. When Android restores a
 * stopped app for a share, expo-sharing keeps the content but reports no URL.
 */
export function usePendingShare(): void {
  const { importSources } = useDependencies()
  useEffect(() => {
    if (importSources.getSharedContent()) router.navigate(createImportPath(SHARE_URL))
  }, [importSources])
}
