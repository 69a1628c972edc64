/** Fails unless both exported bundles come from the production entry and hold no stand-in. */
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { findStandInSources } from './stand-in-sources'

const PRODUCTION_ENTRY_PATH = '/apps/mobile/index.tsx'

type Platform = 'ios' | 'android'

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'))
}

function checkBundle(exportDirectory: string, platform: Platform): void {
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json')) as ExportMetadata
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle)
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] }

  if (!sources.includes(PRODUCTION_ENTRY_PATH)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY_PATH}`)
  }
  const standInSources = findStandInSources(sources)
  if (standInSources.length > 0) {
    throw new Error(`The ${platform} bundle holds dev or test code:\n${standInSources.join('\n')}`)
  }

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1)
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`)
}

const exportDirectory = process.argv[2]
if (!exportDirectory) throw new Error('Usage: tsx check-bundles.ts <exportDirectory>')
checkBundle(exportDirectory, 'ios')
checkBundle(exportDirectory, 'android')
