import AsyncStorage from '@react-native-async-storage/async-storage'
import { resolveDeviceLanguage, type LanguagePair } from '@tallyword/core'
import { queryOptions, useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query'
import { getLocales } from 'expo-localization'

const STORAGE_KEY = 'lastLanguagePair'

async function loadDefaultLanguagePair(): Promise<LanguagePair> {
  // Startup waits for this value, so a read error must not stop the app from opening.
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null)
  if (storedJson !== null) return JSON.parse(storedJson) as LanguagePair
  const deviceLanguage = resolveDeviceLanguage(
    getLocales().flatMap((locale) => locale.languageCode ?? []),
  )
  return { promptLang: deviceLanguage, answerLang: deviceLanguage }
}

export const defaultLanguagePairQuery = queryOptions({
  queryKey: ['defaultLanguagePair'],
  queryFn: loadDefaultLanguagePair,
  gcTime: Infinity,
})

/** Returns the languages chosen last, or the device language. Loaded during startup. */
export function useDefaultLanguagePair(): LanguagePair {
  return useSuspenseQuery(defaultLanguagePairQuery).data
}

export function useSaveDefaultLanguagePair(): (languagePair: LanguagePair) => void {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: ({ promptLang, answerLang }: LanguagePair) =>
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ promptLang, answerLang })),
    onSuccess: () =>
      queryClient.invalidateQueries({ ...defaultLanguagePairQuery, refetchType: 'all' }),
    // A failure loses only a default value, and the list itself was saved.
    meta: { errorMessage: null },
  }).mutate
}
