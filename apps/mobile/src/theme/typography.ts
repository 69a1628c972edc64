import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import { fontSizes } from '@tallyword/tokens'
import { StyleSheet } from 'react-native'

export const fontAssets = { Nunito_600SemiBold, Nunito_800ExtraBold }

// Android selects a bundled font's weight by family name only, so no style sets fontWeight.
export const fontFamilies = { regular: 'Nunito_600SemiBold', strong: 'Nunito_800ExtraBold' }

const { regular, strong } = fontFamilies

export const textStyles = StyleSheet.create({
  prompt: { fontFamily: strong, fontSize: fontSizes.prompt, lineHeight: 48 },
  title: { fontFamily: strong, fontSize: fontSizes.title, lineHeight: 36 },
  heading: { fontFamily: strong, fontSize: fontSizes.heading, lineHeight: 27 },
  cardTitle: { fontFamily: strong, fontSize: fontSizes.cardTitle, lineHeight: 23 },
  bodyStrong: { fontFamily: strong, fontSize: fontSizes.body, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: fontSizes.body, lineHeight: 22 },
  captionStrong: { fontFamily: strong, fontSize: fontSizes.caption, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: fontSizes.caption, lineHeight: 19 },
  small: { fontFamily: strong, fontSize: fontSizes.label, lineHeight: 16 },
  label: {
    fontFamily: strong,
    fontSize: fontSizes.label,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
})

export type TextVariant = keyof typeof textStyles
