export const settings = {
  matchingSection: 'Answer matching',
  classTestSection: 'Class tests',
  appSection: 'App',
  appearance: 'Appearance',
  appearanceOptions: { system: 'Same as the device', light: 'Light', dark: 'Dark' },
  help: 'Help',
  helpDescription: 'Opens the web page',
  version: 'Tallyword {{version}}',
} as const
