import { MAX_LIST_ITEM_COUNT } from '@tallyword/core'

export class ItemLimitError extends Error {
  override name = 'ItemLimitError'

  constructor(itemCount: number) {
    super(`itemCount ${itemCount} exceeds MAX_LIST_ITEM_COUNT ${MAX_LIST_ITEM_COUNT}`)
  }
}

/** The database was written by a newer release of the app. */
export class UnsupportedSchemaVersionError extends Error {
  override name = 'UnsupportedSchemaVersionError'

  constructor(schemaVersion: number, latestVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than latestVersion ${latestVersion}`)
  }
}
