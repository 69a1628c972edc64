import { openDatabase } from '@tallyword/database'
import { useQuery } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FatalErrorScreen } from '../components/FatalErrorScreen'
import { createRunningAttemptQuery } from '../features/class-test/queries'
import { createSettingsQuery } from '../features/settings/queries'
import { defaultLanguagePairQuery } from '../hooks/use-default-language-pair'
import { useDependencies } from '../platform/dependencies'
import { DatabaseContext } from '../providers/database-context'
import { fontAssets, ThemeProvider } from '../theme'

/** Keeps the splash screen up until the fonts, the database and the first screen's data are ready. */
export function StartupGate({ children }: { children: ReactNode }): JSX.Element | null {
  const { t } = useTranslation()
  const dependencies = useDependencies()
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const startupQuery = useQuery({
    queryKey: ['startup'],
    queryFn: async ({ client }) => {
      const database = await openDatabase(await dependencies.openSqlDriver())
      await client.fetchQuery(createSettingsQuery(database))
      await client.fetchQuery(defaultLanguagePairQuery)
      await client.fetchQuery(createRunningAttemptQuery(database, dependencies))
      return database
    },
  })
  const isSettled = startupQuery.isFetched && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    if (isSettled) hideSplashScreen()
  }, [isSettled])

  if (!isSettled) return null
  if (startupQuery.data)
    return <DatabaseContext value={startupQuery.data}>{children}</DatabaseContext>
  return (
    <ThemeProvider appearance="system">
      <FatalErrorScreen
        title={t('common.databaseError.title')}
        message={t('common.databaseError.message')}
        onRetry={() => void startupQuery.refetch()}
      />
    </ThemeProvider>
  )
}
