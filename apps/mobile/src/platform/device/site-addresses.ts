import type { SiteAddresses } from '../site-addresses'

/** Reads the build settings. `app.config.ts` stops a release build that would use a default. */
export function readSiteAddresses(): SiteAddresses {
  const siteUrl = process.env.EXPO_PUBLIC_SITE_URL ?? 'https://tallyword.example/'
  return {
    siteUrl: siteUrl.endsWith('/') ? siteUrl : `${siteUrl}/`,
    submissionEmail: process.env.EXPO_PUBLIC_SUBMISSION_EMAIL ?? 'lists@tallyword.example',
  }
}
