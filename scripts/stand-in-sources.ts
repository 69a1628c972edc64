/** Returns the project's own source paths that belong to a `dev/` or `test/` directory or a test. */
export function findStandInSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) => {
    const segments = sourcePath.split(/[\\/]/)
    if (segments.includes('node_modules')) return false
    return segments.includes('dev') || segments.includes('test') || /\.test\.tsx?$/.test(sourcePath)
  })
}
