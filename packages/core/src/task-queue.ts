export type ScheduleTask = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs its tasks one after another. A rejection stops no later task. */
export function createTaskQueue(): ScheduleTask {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}
