export interface SiteAddresses {
  /** The site's base URL, with a trailing slash. */
  siteUrl: string
  /** Receives the lists that users submit to the public page. */
  submissionEmail: string
}
