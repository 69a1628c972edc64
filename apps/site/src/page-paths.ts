/** Each page's directory, relative to the site's root. */
const PAGE_PATHS = {
  wordLists: '',
  open: 'open/',
  check: 'check/',
  gradebook: 'gradebook/',
  help: 'help/',
}

export type PageName = keyof typeof PAGE_PATHS

/** Returns a relative URL, since the base path is unknown at build time. */
export function getPageUrl(currentPage: PageName, targetPage: PageName): string {
  return (currentPage === 'wordLists' ? './' : '../') + PAGE_PATHS[targetPage]
}
