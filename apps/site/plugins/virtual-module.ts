import type { Plugin } from 'vite'

/** Returns a plugin that serves the result of `createSource` as the module `moduleId`. */
export function createVirtualModulePlugin(
  moduleId: string,
  createSource: () => string | Promise<string>,
): Plugin {
  const resolvedId = `\0${moduleId}`
  return {
    name: `tallyword:${moduleId}`,
    resolveId: (id) => (id === moduleId ? resolvedId : null),
    load: (id) => (id === resolvedId ? createSource() : null),
  }
}
