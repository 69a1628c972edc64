import { z } from 'zod'

export const GRADE_SCALE_KINDS = ['sixBest', 'oneBest', 'letters', 'passFail'] as const

type GradeScaleKind = (typeof GRADE_SCALE_KINDS)[number]

export const gradeScaleSchema = z.object({
  kind: z.enum(GRADE_SCALE_KINDS),
  /** From the best grade to the worst, whose `minPercentage` is 0. */
  steps: z.array(z.object({ grade: z.string(), minPercentage: z.number() })),
})

export type GradeScale = z.infer<typeof gradeScaleSchema>

export const GRADE_SCALE_NAMES: Record<GradeScaleKind, string> = {
  sixBest: '1 to 6, 6 best',
  oneBest: '1 to 6, 1 best',
  letters: 'A to F',
  passFail: 'Pass or fail',
}

const DEFAULT_SCALES: Record<GradeScaleKind, { grades: string[]; thresholds: number[] }> = {
  sixBest: { grades: ['6', '5', '4', '3', '2', '1'], thresholds: [92, 78, 60, 42, 25] },
  oneBest: { grades: ['1', '2', '3', '4', '5', '6'], thresholds: [92, 81, 67, 50, 30] },
  letters: { grades: ['A', 'B', 'C', 'D', 'E', 'F'], thresholds: [90, 80, 70, 60, 50] },
  passFail: { grades: ['Pass', 'Fail'], thresholds: [60] },
}

export function createGradeScale(kind: GradeScaleKind): GradeScale {
  const { grades, thresholds } = DEFAULT_SCALES[kind]
  return {
    kind,
    steps: grades.map((grade, index) => ({ grade, minPercentage: thresholds[index] ?? 0 })),
  }
}

export function getGrade(percentage: number, scale: GradeScale): string {
  return scale.steps.find((step) => percentage >= step.minPercentage)?.grade ?? ''
}

export type ThresholdError = 'outOfRange' | 'aboveBetterGrade'

/** Returns one entry for each step. Equal thresholds are valid: the worse grade is never given. */
export function getThresholdErrors({ steps }: GradeScale): (ThresholdError | null)[] {
  return steps.map(({ minPercentage }, index) => {
    if (Number.isNaN(minPercentage) || minPercentage < 0 || minPercentage > 100) return 'outOfRange'
    const betterStep = steps[index - 1]
    return betterStep && minPercentage > betterStep.minPercentage ? 'aboveBetterGrade' : null
  })
}

export function isGradeScaleValid(scale: GradeScale): boolean {
  return (
    getThresholdErrors(scale).every((error) => !error) && scale.steps.at(-1)?.minPercentage === 0
  )
}
