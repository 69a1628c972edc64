export interface Language {
  /** ISO 639-1 code. */
  code: string
  englishName: string
  nativeName: string
}

/** Sorted by `englishName`. A table, because Hermes has no `Intl.DisplayNames`. */
export const LANGUAGES: readonly Language[] = [
  { code: 'ar', englishName: 'Arabic', nativeName: 'العربية' },
  { code: 'bn', englishName: 'Bengali', nativeName: 'বাংলা' },
  { code: 'bg', englishName: 'Bulgarian', nativeName: 'Български' },
  { code: 'zh', englishName: 'Chinese', nativeName: '中文' },
  { code: 'hr', englishName: 'Croatian', nativeName: 'Hrvatski' },
  { code: 'cs', englishName: 'Czech', nativeName: 'Čeština' },
  { code: 'da', englishName: 'Danish', nativeName: 'Dansk' },
  { code: 'nl', englishName: 'Dutch', nativeName: 'Nederlands' },
  { code: 'en', englishName: 'English', nativeName: 'English' },
  { code: 'et', englishName: 'Estonian', nativeName: 'Eesti' },
  { code: 'tl', englishName: 'Filipino', nativeName: 'Filipino' },
  { code: 'fi', englishName: 'Finnish', nativeName: 'Suomi' },
  { code: 'fr', englishName: 'French', nativeName: 'Français' },
  { code: 'de', englishName: 'German', nativeName: 'Deutsch' },
  { code: 'el', englishName: 'Greek', nativeName: 'Ελληνικά' },
  { code: 'he', englishName: 'Hebrew', nativeName: 'עברית' },
  { code: 'hi', englishName: 'Hindi', nativeName: 'हिन्दी' },
  { code: 'hu', englishName: 'Hungarian', nativeName: 'Magyar' },
  { code: 'is', englishName: 'Icelandic', nativeName: 'Íslenska' },
  { code: 'id', englishName: 'Indonesian', nativeName: 'Indonesia' },
  { code: 'ga', englishName: 'Irish', nativeName: 'Gaeilge' },
  { code: 'it', englishName: 'Italian', nativeName: 'Italiano' },
  { code: 'ja', englishName: 'Japanese', nativeName: '日本語' },
  { code: 'ko', englishName: 'Korean', nativeName: '한국어' },
  { code: 'la', englishName: 'Latin', nativeName: 'Latina' },
  { code: 'lv', englishName: 'Latvian', nativeName: 'Latviešu' },
  { code: 'lt', englishName: 'Lithuanian', nativeName: 'Lietuvių' },
  { code: 'no', englishName: 'Norwegian', nativeName: 'Norsk' },
  { code: 'fa', englishName: 'Persian', nativeName: 'فارسی' },
  { code: 'pl', englishName: 'Polish', nativeName: 'Polski' },
  { code: 'pt', englishName: 'Portuguese', nativeName: 'Português' },
  { code: 'ro', englishName: 'Romanian', nativeName: 'Română' },
  { code: 'ru', englishName: 'Russian', nativeName: 'Русский' },
  { code: 'sr', englishName: 'Serbian', nativeName: 'Српски' },
  { code: 'sk', englishName: 'Slovak', nativeName: 'Slovenčina' },
  { code: 'so', englishName: 'Somali', nativeName: 'Soomaali' },
  { code: 'es', englishName: 'Spanish', nativeName: 'Español' },
  { code: 'sw', englishName: 'Swahili', nativeName: 'Kiswahili' },
  { code: 'sv', englishName: 'Swedish', nativeName: 'Svenska' },
  { code: 'th', englishName: 'Thai', nativeName: 'ไทย' },
  { code: 'tr', englishName: 'Turkish', nativeName: 'Türkçe' },
  { code: 'uk', englishName: 'Ukrainian', nativeName: 'Українська' },
  { code: 'ur', englishName: 'Urdu', nativeName: 'اردو' },
  { code: 'vi', englishName: 'Vietnamese', nativeName: 'Tiếng Việt' },
  { code: 'cy', englishName: 'Welsh', nativeName: 'Cymraeg' },
]

const DEFAULT_LANGUAGE_CODE = 'en'

// Codes that devices report for a language in LANGUAGES. Android uses the withdrawn iw and in.
const LANGUAGE_CODE_ALIASES = new Map([
  ['nb', 'no'],
  ['nn', 'no'],
  ['fil', 'tl'],
  ['iw', 'he'],
  ['in', 'id'],
])

function findLanguage(languageCode: string): Language | undefined {
  return LANGUAGES.find((language) => language.code === languageCode)
}

/** Returns the English name, or `languageCode` in upper case if it is not in `LANGUAGES`. */
export function getLanguageName(languageCode: string): string {
  return findLanguage(languageCode)?.englishName ?? languageCode.toUpperCase()
}

/** Returns the first of `deviceLanguageCodes` that is in `LANGUAGES`, or English. */
export function resolveDeviceLanguage(deviceLanguageCodes: readonly string[]): string {
  const languageCodes = deviceLanguageCodes.map((code) => LANGUAGE_CODE_ALIASES.get(code) ?? code)
  return languageCodes.find(findLanguage) ?? DEFAULT_LANGUAGE_CODE
}
