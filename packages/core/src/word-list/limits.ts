/** Lengths count Unicode code points, as SQLite's `length()` does. */
export const MAX_TITLE_LENGTH = 60
export const MAX_ITEM_TEXT_LENGTH = 200

export const MAX_LIST_ITEM_COUNT = 2000
