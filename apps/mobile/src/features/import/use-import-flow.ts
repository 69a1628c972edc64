import { parseImport, type ImportInput, type ImportResult } from '@tallyword/core'
import type { UseMutationResult } from '@tanstack/react-query'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'

import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation'
import { useDependencies } from '../../platform/dependencies'
import type { ImportSources } from '../../platform/import-sources'
import { readIncomingContent } from './incoming-url'

/** Returns null if there is nothing to import, as after a cancelled picker. */
export type InputReader = (
  importSources: ImportSources,
) => ImportInput | Promise<ImportInput | null>

export interface ParsedInput {
  input: ImportInput
  result: ImportResult
}

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/** Reads and parses one input at a time, starting with the one that the route was opened with. */
export function useImportFlow(): UseMutationResult<ParsedInput | null, Error, InputReader> {
  const { digestSha256, importSources } = useDependencies()
  const navigation = useNavigation()
  const { source, requestId } = useLocalSearchParams<{ source?: string; requestId?: string }>()

  const flow = useExclusiveMutation({
    mutationFn: async (readInput: InputReader) => {
      const input = await readInput(importSources)
      return input && { input, result: await parseImport(input, digestSha256) }
    },
    // An input can be several megabytes.
    gcTime: 0,
    meta: { errorMessage: null },
  })

  // Unlike mutate, mutateAsync replaces a pending read. Its error is shown through `flow.error`.
  const { mutateAsync } = flow
  useEffect(() => {
    if (source) mutateAsync((sources) => readIncomingContent(source, sources)).catch(() => null)
  }, [mutateAsync, source, requestId])

  // Back returns to the first step, which still has the typed text.
  usePreventRemove(Boolean(flow.data) || flow.isError, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) flow.reset()
    else navigation.dispatch(action)
  })

  return flow
}
