import { createAttempt, recordRelaunch, type ClassTest } from '@tallyword/core'
import {
  deleteClassTest,
  finishAttempt,
  getClassTest,
  getReceivedClassTests,
  getRunningAttempt,
  saveClassTest,
  startAttempt,
  type ClassTestOrigin,
  type ClassTestSummary,
  type Database,
} from '@tallyword/database'
import {
  useMutation,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
  type UseMutationResult,
  type UseQueryResult,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query'

import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation'
import { useDependencies, type AppDependencies } from '../../platform/dependencies'
import { readIsLockActive } from '../../platform/observe-lock'
import { useDatabase } from '../../providers/database-context'
import { WORD_LISTS_KEY } from '../lists/queries'
import { createAttemptStore, readClock, type AttemptStore } from './attempt-store'

/** The prefix of every query key for stored class tests, created or received. */
export const CLASS_TESTS_KEY = ['classTests']
const RUNNING_ATTEMPT_KEY = ['runningAttempt']

export function useClassTest(classTestId: string): UseQueryResult<ClassTest | null> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...CLASS_TESTS_KEY, 'detail', classTestId],
    queryFn: () => getClassTest(database, classTestId),
  })
}

export function useReceivedClassTests(): UseQueryResult<ClassTestSummary[]> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...CLASS_TESTS_KEY, 'received'],
    queryFn: () => getReceivedClassTests(database),
  })
}

export function useSaveClassTest(): UseMutationResult<
  void,
  Error,
  { classTest: ClassTest; origin: ClassTestOrigin }
> {
  const database = useDatabase()
  const { clock } = useDependencies()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (input) => saveClassTest(database, { ...input, now: clock.getWallTimeMs() }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CLASS_TESTS_KEY }),
  })
}

export function useDeleteClassTest(
  origin: ClassTestOrigin,
): UseMutationResult<void, Error, string> {
  const database = useDatabase()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (classTestId) => deleteClassTest(database, classTestId, origin),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CLASS_TESTS_KEY }),
  })
}

/** Loads the attempt that was running when the app last stopped, and logs the relaunch in it. */
export function createRunningAttemptQuery(
  database: Database,
  { clock, guidedMode }: AppDependencies,
): UseSuspenseQueryOptions<AttemptStore | null> {
  return {
    queryKey: RUNNING_ATTEMPT_KEY,
    queryFn: async () => {
      const storedAttempt = await getRunningAttempt(database)
      if (!storedAttempt) return null
      const isLocked = await readIsLockActive(guidedMode)
      const attempt = recordRelaunch(storedAttempt, readClock(clock), isLocked)
      return createAttemptStore({ attempt, isLocked }, database, clock)
    },
    // A refetch would log another relaunch. A static query ignores invalidation.
    staleTime: 'static',
    gcTime: Infinity,
  }
}

/** Returns null if no attempt is running. Loaded during startup. */
export function useRunningAttemptStore(): AttemptStore | null {
  return useSuspenseQuery(createRunningAttemptQuery(useDatabase(), useDependencies())).data
}

/** Checks the lock again, and starts the attempt only if it is active. */
export function useStartAttempt(): UseMutationResult<
  'started' | 'lockInactive',
  Error,
  { classTest: ClassTest; studentName: string }
> {
  const database = useDatabase()
  const { clock, getRandomBytes, guidedMode } = useDependencies()
  const queryClient = useQueryClient()
  return useExclusiveMutation({
    mutationFn: async (input) => {
      if (!(await readIsLockActive(guidedMode))) return 'lockInactive'
      const attempt = createAttempt(
        { ...input, utcOffsetMin: clock.getUtcOffsetMin() },
        readClock(clock),
        { getRandom: Math.random, getRandomBytes },
      )
      await startAttempt(database, attempt)
      const store = createAttemptStore({ attempt, isLocked: true }, database, clock)
      queryClient.setQueryData(RUNNING_ATTEMPT_KEY, store)
      return 'started'
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CLASS_TESTS_KEY }),
  })
}

export function useFinishAttempt(store: AttemptStore): UseMutationResult<void, Error, void> {
  const database = useDatabase()
  const { clock } = useDependencies()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: () => finishAttempt(database, store.getAttempt(), clock.getWallTimeMs()),
    onSuccess: () => {
      queryClient.setQueryData(RUNNING_ATTEMPT_KEY, null)
      return queryClient.invalidateQueries({ queryKey: WORD_LISTS_KEY })
    },
    meta: { errorMessage: null },
  })
}
