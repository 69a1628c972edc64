import { compile } from 'html-to-text'

// By default the converter adds link targets and image sources, which would read as edits.
const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'imageAltText' },
  ],
  formatters: {
    // Gmail replaces an emoji with an image whose alt text is that emoji.
    imageAltText: (element, _walk, builder) =>
      builder.addInline((element.attribs as { alt?: string }).alt ?? ''),
  },
})

export function getMessageBodies(text: string | undefined, html: string | undefined): string[] {
  return [text ?? '', html ? convertHtmlToText(html) : ''].filter(Boolean)
}
