import type { ConfigContext } from 'expo/config'
import { z } from 'zod'

const RELEASE_PROFILES = ['preview', 'production']

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_SITE_URL: z.url({ protocol: /^https$/ }).refine(hasRealDomain),
  EXPO_PUBLIC_SUBMISSION_EMAIL: z.email().refine(hasRealDomain),
})

function hasRealDomain(address: string): boolean {
  return !/\.example([:/]|$)/i.test(address)
}

function assertReleaseSettings(profile: string): void {
  const { error } = releaseSettingsSchema.safeParse(process.env)
  if (!error) return
  const settingNames = Object.keys(z.flattenError(error).fieldErrors).join(' and ')
  throw new Error(
    `Set ${settingNames} in the EAS "${profile}" environment. A release needs an https site URL ` +
      'and a submission e-mail address outside the .example domain (see docs/release.md).',
  )
}

/** Returns `app.json` unchanged, after checking the build settings of an EAS release build. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const profile = process.env.EAS_BUILD_PROFILE
  if (profile && RELEASE_PROFILES.includes(profile)) assertReleaseSettings(profile)
  return config
}
