import type { SiteAddresses } from '../../src/platform/site-addresses'

export const siteAddresses: SiteAddresses = {
  siteUrl: 'http://localhost:5173/',
  submissionEmail: 'lists@tallyword.example',
}
