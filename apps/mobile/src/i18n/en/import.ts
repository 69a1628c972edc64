export const importing = {
  title: 'Import',
  start: {
    intro: 'Bring in a word list, or a class test from your teacher.',
    file: { title: 'Choose a file', description: 'Text, CSV, list file or class test' },
    paste: { title: 'Paste from clipboard', description: 'Words, a link or a class test' },
    browse: { title: 'Browse public lists', description: 'Opens the web page' },
    textLabel: 'Or type it here',
    textPlaceholder: 'Animals\ndog;hund\ncat;katt',
    textHint:
      'A title, then one pair on each line. Two columns copied from a spreadsheet work too.',
    preview: 'Preview',
  },
  preview: {
    languageHint: 'Check that the languages match the two columns.',
    swapSides: 'Swap sides',
    showAll: 'Show all {{count, number}}',
    importWords_one: 'Import {{count, number}} word',
    importWords_other: 'Import {{count, number}} words',
    importLists: 'Import as {{count, number}} lists',
    imported_one: '{{count, number}} word imported',
    imported_other: '{{count, number}} words imported',
    noWords: 'Tap Adjust and choose what stands between a word and its answer.',
    splitTitle: 'Too many words for one list',
    splitMessage:
      'A list holds {{maxCount, number}} words, so these become {{count, number}} numbered lists.',
    headerLeftOut: 'Column names left out',
    columnsLeftOut_one: '{{count, number}} extra column left out',
    columnsLeftOut_other: '{{count, number}} extra columns left out',
  },
  skipped: {
    title_one: '{{count, number}} line skipped',
    title_other: '{{count, number}} lines skipped',
    missingAnswer: 'Line {{lineNumber, number}}, “{{excerpt}}”, has no answer.',
    missingPrompt: 'Line {{lineNumber, number}}, “{{excerpt}}”, has only an answer.',
    tooLong:
      'Line {{lineNumber, number}}, “{{excerpt}}”, has a side over {{maxLength}} characters.',
  },
  showMore: 'Show more',
  adjust: {
    title: 'Adjust',
    firstPair: 'First: “{{prompt}}” is “{{answer}}”',
    noPair: 'No line has this separator.',
    delimiter: 'Between word and answer',
    delimiters: {
      tab: 'Tab',
      semicolon: 'Semicolon',
      dash: 'Dash',
      arrow: 'Arrow',
      equals: 'Equals',
      pipe: 'Bar',
      comma: 'Comma',
      colon: 'Colon',
      space: 'Space',
    },
    customDelimiter: 'Another separator',
    customDelimiterPlaceholder: 'Or type another, such as /',
    firstLine: 'The first line is',
    firstLineRoles: { title: 'The title', header: 'Column names', item: 'A word' },
    promptColumn: 'Column to ask',
    answerColumn: 'Column to answer',
  },
  encoding: {
    title: 'Which looks right?',
    message: 'This file does not say which alphabet it uses. Tap the line that is spelt correctly.',
    names: {
      'windows-1252': 'Western European',
      macintosh: 'Western European (Mac)',
      'windows-1250': 'Central European',
      'windows-1251': 'Cyrillic',
      'windows-1254': 'Turkish',
      'windows-1257': 'Baltic',
      'windows-1253': 'Greek',
      'windows-1255': 'Hebrew',
      'windows-1256': 'Arabic',
      shift_jis: 'Japanese',
      gb18030: 'Chinese',
      'euc-kr': 'Korean',
      'utf-8': 'Unicode',
    },
  },
  download: {
    title: 'Download this list?',
    pendingTitle: 'Downloading…',
    message: 'You see the words before anything is saved.',
    start: 'Download',
  },
  startOver: 'Import something else',
  chooseDelimiter: 'Choose the separator',
  problems: {
    noWordsFound: {
      title: 'No words found',
      message: 'Put one pair on each line, with a semicolon between word and answer: dog;hund',
    },
    emptyClipboard: {
      title: 'Nothing to paste',
      message:
        'Copy the words, the link or the class test first, and allow pasting if you are asked.',
    },
    unreadableFile: {
      title: 'Could not read the file',
      message: 'Save it on this device first, then open it with Choose a file.',
    },
    damagedClassTest: {
      title: 'This test file is damaged or altered',
      message:
        'Ask your teacher to send it again. If you paste it, include the BEGIN line and the END line.',
    },
    classTestNotSaved: {
      title: 'Could not open the test',
      message: 'Check that the device has free storage, then try again.',
    },
    damagedListFile: {
      title: 'This list file is damaged',
      message: 'A part of it is missing or was changed. Ask the sender to export it again.',
    },
    incompleteLink: {
      title: 'This link is cut off',
      message: 'Copy the whole link, or ask the sender for the file instead.',
    },
    unsupportedVersion: {
      title: 'Update Tallyword to open this',
      message: 'It was made with a newer version of the app.',
    },
    byteCount: {
      title: 'This is too large',
      message: 'The limit is {{maxMegabytes}} MB. Save only the words as CSV or plain text.',
    },
    itemCount: {
      title: 'Too many words',
      message: 'The limit is {{maxItemCount, number}} words at a time. Import the list in parts.',
    },
    spreadsheet: {
      title: 'This is a spreadsheet',
      message: 'Open it, copy the two columns and paste them here. Or save it as CSV.',
    },
    document: {
      title: 'This is a document',
      message: 'Open it, copy the words or the two columns, and paste them here.',
    },
    pdf: {
      title: 'This is a PDF',
      message: 'Open it, copy the words or the two columns, and paste them here.',
    },
    image: {
      title: 'This is a picture',
      message: 'Open it in your photos app, select and copy the text, and paste it here.',
    },
    ankiPackage: {
      title: 'This is an Anki package',
      message: 'In Anki, export the deck as “Notes in Plain Text”, and choose that file.',
    },
    webPage: {
      title: 'This is a web page, not a word list',
      message: 'Open it in your browser, copy the words and paste them here.',
    },
    other: {
      title: 'This file is not a word list',
      message: 'Copy the words and paste them here, or save them as CSV or plain text.',
    },
    offline: { title: 'You are offline', message: 'Connect to the internet, then try again.' },
    notFound: {
      title: 'File not found',
      message: 'There is nothing at this address. Check that you have the whole link.',
    },
    accessDenied: {
      title: 'This file needs a sign-in',
      message: 'Download it in your browser, then open it with Choose a file.',
    },
    timeout: {
      title: 'The download took too long',
      message: 'Check your connection, then try again.',
    },
    downloadFailed: {
      title: 'Could not download',
      message: 'The site did not send the file. Check the address, or try again later.',
    },
  },
} as const
