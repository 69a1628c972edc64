import { parseText } from './parse-text'

const ANIMALS = [
  ['dog', 'hund'],
  ['bear', 'bjørn'],
  ['cat', 'katt'],
]

function parse(text, overrides?) {
  const result = parseText({ text }, overrides)
  return { ...result, pairs: result.items.map(({ prompt, answer }) => [prompt, answer]) }
}

describe('the same three pairs', () => {
  test.each([
    ['semicolons', 'dog;hund\nbear;bjørn\ncat;katt\n'],
    ['tabs', 'dog\thund\nbear\tbjørn\ncat\tkatt\n'],
    ['a comma and a space', 'dog, hund\nbear, bjørn\ncat, katt\n'],
    ['equals signs', 'dog = hund\nbear = bjørn\ncat = katt\n'],
    ['colons', 'dog: hund\nbear: bjørn\ncat: katt\n'],
    ['full-width colons', 'dog：hund\nbear：bjørn\ncat：katt'],
    ['pipes', 'dog|hund\nbear|bjørn\ncat|katt\n'],
    ['mixed hyphens and dashes', 'dog - hund\nbear – bjørn\ncat\u00A0— katt'],
    ['unevenly spaced hyphens', 'dog- hund\nbear -bjørn\ncat-katt'],
    ['arrows', 'dog -> hund\nbear → bjørn\ncat => katt'],
    ['aligning spaces', 'dog     hund\nbear    bjørn\ncat     katt'],
    ['a varying number of tabs', 'dog\t\thund\nbear\tbjørn\ncat\t\tkatt'],
    ['tabs that align another delimiter', 'dog\t= hund\nbear\t= bjørn\ncat\t= katt'],
    ['a trailing delimiter', 'dog;hund;\nbear;bjørn;\ncat;katt;\n'],
    ['CR line ends', 'Animals\rdog;hund\rbear;bjørn\rcat;katt\r'],
    ['empty spreadsheet rows', 'dog;hund\r\n;\r\nbear;bjørn\r\n"";""\r\ncat;katt\r\n;\r\n'],
    ['an empty first column', ',Animals,\n,dog,hund\n,bear,bjørn\n,cat,katt'],
    ['every cell quoted', '"dog","hund"\n"bear","bjørn"\n"cat","katt"'],
    ['a space before opening quotes', '"dog", "hund"\n"bear", "bjørn"\n"cat", "katt" '],
    ["Excel's delimiter line", 'sep=;\ndog;hund\nbear;bjørn\ncat;katt\n'],
    ['numbered lines', '1. dog - hund\n2. bear - bjørn\n3. cat - katt'],
    ["Word's numbering", '1)\tdog - hund\n2)\tbear - bjørn\n3)\tcat - katt'],
    ['bullets', 'Animals\n• dog: hund\n• bear: bjørn\n• cat: katt'],
    ['hyphens as bullets and delimiters', '- dog - hund\n- bear - bjørn\n- cat - katt'],
    ['Markdown bold', '1. **dog**: hund\n2. **bear:** bjørn\n3. **cat**: katt'],
    ['bold answers', 'dog - **hund**\nbear - **bjørn**\ncat - **katt**'],
    ["WhatsApp's bold", '*dog* - hund\n*bear* - bjørn\n*cat* - katt'],
    ['lettered lines', 'a) dog - hund\nb) bear - bjørn\nc) cat - katt'],
    ['checkboxes', '- [ ] dog - hund\n- [x] bear - bjørn\n- [ ] cat - katt'],
    ['Chinese commas', 'dog，hund\nbear，bjørn\ncat，katt'],
    ['Arabic semicolons', 'dog؛hund\nbear؛bjørn\ncat؛katt'],
    ['ideographic spaces', 'dog\u3000hund\nbear\u3000bjørn\ncat\u3000katt'],
    ['commas between the pairs', 'dog - hund, bear - bjørn, cat - katt'],
    ['semicolons between the pairs', 'dog=hund; bear=bjørn; cat=katt'],
    ['e-mail quoting', '> Animals\n>\n> dog;hund\n> bear;bjørn\n> cat;katt'],
    ['a named row number column', 'No,English,Norwegian\n1,dog,hund\n2,bear,bjørn\n3,cat,katt'],
    ['an unnamed row number column', '1\tdog\thund\n2\tbear\tbjørn\n3\tcat\tkatt'],
    ['a category column', 'Unit 1;dog;hund\nUnit 1;bear;bjørn\nUnit 1;cat;katt'],
    ['an extra column', 'dog;hund;noun\nbear;bjørn;noun\ncat;katt;noun\n'],
    ['a sparse notes column', 'dog;hund;\nbear;bjørn;wild\ncat;katt;'],
    [
      'a named column that most rows lack',
      'Term,Definition,Notes\ndog,hund\nbear,bjørn,wild\ncat,katt',
    ],
    ['named columns apart', 'word,plural,meaning\ndog,dogs,hund\nbear,bears,bjørn\ncat,cats,katt'],
    ['the answer column first', 'Answer;Question\nhund;dog\nbjørn;bear\nkatt;cat'],
    [
      'a Markdown table',
      '|Front|Back|\n|---|:-:|\n| dog | hund |\n| bear | bjørn |\n| cat | katt |',
    ],
    ["Quizlet's semicolon between cards", 'dog,hund;bear,bjørn;cat,katt;'],
    ["Quizlet's tab and semicolon", 'dog\thund;bear\tbjørn;cat\tkatt'],
    ["Quizlet's custom delimiter", 'dog///hund\nbear///bjørn\ncat///katt'],
    [
      "Anki's metadata columns",
      '#separator:tab\n#guid column:1\nq1\tdog\thund\nq2\tbear\tbjørn\nq3\tcat\tkatt',
    ],
    [
      "Anki's HTML",
      '#separator:Semicolon\n#html:true\n<b>dog</b>;hund\nbear;"bj&oslash;rn"\ncat;<div>katt</div>',
    ],
    ["an older Anki's undeclared HTML", 'dog&nbsp;\thund<br>\nbear\t<div>bjørn</div>\ncat\tkatt'],
    [
      "Anki's sound tags",
      'dog\thund [sound:a.mp3]\nbear\tbjørn[sound:b.mp3]\ncat\tkatt[sound:c.mp3]',
    ],
  ])('are read from text with %s', (_, text) => {
    expect(parse(text)).toMatchObject({ pairs: ANIMALS, skippedLines: [] })
  })
})

describe('the first pair', () => {
  test.each([
    ['it is the only line', 'dog;hund', ['dog', 'hund']],
    [
      'a dash-separated prompt has a comma',
      'big, large - stor\nsmall, little - liten',
      ['big, large', 'stor'],
    ],
    [
      'both sides have a comma',
      'yes, please;ja, takk\nno, thanks;nei, takk',
      ['yes, please', 'ja, takk'],
    ],
    ['it is the only line and has commas', 'yes, please;ja, takk', ['yes, please', 'ja, takk']],
    [
      'a comma-separated answer has a semicolon',
      'big,stor; svær\ndog,hund\ncat,katt',
      ['big', 'stor; svær'],
    ],
    ['all later answers have a semicolon', 'dog,hund\nbig,stor; svær\ngo,gå; dra', ['dog', 'hund']],
    [
      'every answer has a quoted semicolon',
      'big,"stor; svær"\ngo,"gå; dra"',
      ['big', 'stor; svær'],
    ],
    ['a comma-separated answer has a colon', 'noon,12:00\ndog,hund\ncat,katt', ['noon', '12:00']],
    ['colon-separated answers are times', 'noon: 12:00\nmidnight: 24:00', ['noon', '12:00']],
    ['its words have hyphens', 'e-mail - e-post\nbear – bjørn\ncat – katt', ['e-mail', 'e-post']],
    ['its answer has the delimiter', 'big;stor; svær\ndog;hund\ncat;katt', ['big', 'stor; svær']],
    ['its answer has another dash', 'go – gå - gikk\ndog – hund', ['go', 'gå - gikk']],
    [
      'most answers have unquoted commas',
      'big,stor, svær\ngo,gå, dra\ndog,hund',
      ['big', 'stor, svær'],
    ],
    ['it has escaped quotes', '"say ""hi""; go";"si hei"\ndog;hund', ['say "hi"; go', 'si hei']],
    [
      'it starts with a quotation',
      '"Hi" he said;"Hei" sa han\ndog;hund',
      ['"Hi" he said', '"Hei" sa han'],
    ],
    ['the prompts are numbers', '1;en\n2;to\n3;tre', ['1', 'en']],
    ['the prompts are ordinals', '1. - første\n2. - andre\n3. - tredje', ['1.', 'første']],
    ['the prompts are dates', '1. mai;May Day\n17. mai;Constitution Day', ['1. mai', 'May Day']],
    ['the prompts are suffixes', '-itis - inflammation\n-oma - tumour', ['-itis', 'inflammation']],
    [
      'it starts with a hash sign',
      '#NOF;fractured neck of femur\nfx;fracture',
      ['#NOF', 'fractured neck of femur'],
    ],
    ['it has angle brackets', '<5;fewer than five\n>5;more than five', ['<5', 'fewer than five']],
    ['the prompts are HTML tags', '<br>\tline break\n<div>\tdivision', ['<br>', 'line break']],
    ['it names one language twice', 'German;tysk\nFrench;fransk', ['German', 'tysk']],
    ['it resembles a header', 'word;ord\ndog;hund', ['word', 'ord']],
    ['it resembles language codes', 'es;it\ner;he', ['es', 'it']],
  ])('is kept whole when %s', (_, text, expectedPair) => {
    expect(parse(text).pairs[0]).toEqual(expectedPair)
  })
})

describe.each([
  ['go: went, gone\nsee: saw, seen', ['go', 'went, gone']],
  ['go, went, gone: gå\nsee, saw, seen: se', ['go, went, gone', 'gå']],
  ['go - went - gone = gå\nsee - saw - seen = se', ['go - went - gone', 'gå']],
  ['go - went; gå - gikk\nsee - saw; se - så', ['go - went', 'gå - gikk']],
  ['big - stor; svær\nsmall - liten; lille', ['big', 'stor; svær']],
  ['big;stor - svær\nsmall;liten - lille', ['big', 'stor - svær']],
  ['MI: heart attack, infarction', ['MI', 'heart attack, infarction']],
  ['NaCl 0,9 %: saltvann\nGlukose 5,0 %: sukkervann', ['NaCl 0,9 %', 'saltvann']],
  ['Kalium; 3,5\nKalsium; 2,2', ['Kalium', '3,5']],
  ['Potassium: 3.5 - 5.0\nSodium: 135 - 145', ['Potassium', '3.5 - 5.0']],
  ['Potassium, 3.5 - 5.0\nSodium, 135 - 145', ['Potassium', '3.5 - 5.0']],
  ['BMI >= 30: obesity\nBMI <= 18: underweight', ['BMI >= 30', 'obesity']],
  ['I:E ratio: in to out\nBP: blood pressure', ['I:E ratio', 'in to out']],
  ['> 38 °C - fever\n> 100 bpm - tachycardia', ['> 38 °C', 'fever']],
  ['hyper-, over\nhypo-, under', ['hyper-', 'over']],
  ['das Zimmer, - - room\nder Hund, -e - dog', ['das Zimmer, -', 'room']],
  ['Note: wet; Merk: vått\nTime: noon; Tid: middag', ['Note: wet', 'Merk: vått']],
  ['1 g, 1,000 mg\n1 L, 1,000 mL', ['1 g', '1,000 mg']],
])('the delimiter of %j', (text, expectedPair) => {
  test('is told from punctuation', () => {
    expect(parse(text).pairs[0]).toEqual(expectedPair)
  })

  test('is told from punctuation under a title', () => {
    expect(parse(`Week 3\n${text}`).pairs[0]).toEqual(expectedPair)
  })
})

test('joins the lines of a quoted cell', () => {
  expect(parse('go;"går\ngikk"\ndog;hund').pairs).toEqual([
    ['go', 'går gikk'],
    ['dog', 'hund'],
  ])
})

test.each([
  ['no quote follows', 'hi;"hei\ndog;hund\nbear;bjørn\ncat;katt\n'],
  ['a quoted cell follows', 'hi;"hei\ndog;hund\nbear;"bjørn"\ncat;katt\n'],
])('keeps the rows after a stray quote when %s', (_, text) => {
  expect(parse(text).pairs).toEqual([['hi', '"hei'], ...ANIMALS])
})

test('stores decomposed text as NFC', () => {
  expect(parse('blue;bla\u030A').pairs).toEqual([['blue', 'bl\u00E5']])
})

describe('the title', () => {
  test.each([
    ['a title line', 'Animals\ndog;hund', 'Animals'],
    [
      'a line with other delimiters',
      'Week 3: pets, farm - part 1\ndog;hund\nbear;bjørn',
      'Week 3: pets, farm - part 1',
    ],
    [
      'a line with a comma, as every answer has',
      'Week 3, verbs\ngo;gå, gikk\nsee;se, så',
      'Week 3, verbs',
    ],
    [
      'a spreadsheet row above the header',
      'Animals;\r\n;\r\nEnglish;Norwegian\r\ndog;hund',
      'Animals',
    ],
    ['a line with a colon above one pair', 'Week 3: pets\ndog, hund', 'Week 3: pets'],
    ['a Markdown heading', '## Animals\ndog - hund', 'Animals'],
    ["Anki's deck", '#separator:tab\n#deck:Norsk::Pets\ndog\thund', 'Norsk: Pets'],
    ['the file name', 'dog;hund\ncat;katt', 'week 3'],
    ["the file name, not Excel's delimiter line", 'sep=;\ndog;hund', 'week 3'],
    ['the first 60 characters of a long line', `${'x'.repeat(70)}\ndog;hund`, 'x'.repeat(60)],
  ])('comes from %s', (_, text, expectedTitle) => {
    expect(parseText({ text, fileName: 'week 3.txt' }).title).toBe(expectedTitle)
  })

  test('is empty without a title line and a file name', () => {
    expect(parse('dog;hund').title).toBe('')
  })
})

describe('the header', () => {
  test.each([
    'Term;Definition',
    'FRONT;BACK',
    '"begriff";"uebersetzung"',
    'Spanish;Meaning',
    'Medical term;Description',
  ])('%s is left out of the items', (header) => {
    expect(parse(`${header}\ndog;hund`).pairs).toEqual([['dog', 'hund']])
  })

  test.each([
    'ENGELSK;NORSK\ndog;hund',
    'Englisch;Norwegisch\ndog;hund',
    'Inglés;Noruego\ndog;hund',
    'English word;Norsk (bokmål)\ndog;hund',
    'Animals\nEnglish;Norwegian\ndog;hund',
    'level;en;no\nA1;dog;hund',
  ])('sets the languages in %j', (text) => {
    expect(parse(text).languagePair).toEqual({ promptLang: 'en', answerLang: 'no' })
  })

  test('is left out where a section repeats it', () => {
    const text = 'Unit 1\nTerm;Meaning\ndog;hund\nbear;bjørn\nUnit 2\nTerm;Meaning\ncat;katt'

    expect(parse(text).pairs).toEqual(ANIMALS)
  })

  test('is reported with every column', () => {
    expect(parse('Term;Definition;Type\ndog;hund;noun').textDetails).toMatchObject({
      headerNames: ['Term', 'Definition', 'Type'],
      columns: [{ label: 'Term' }, { label: 'Definition' }, { label: 'Type' }],
    })
  })
})

describe('a skipped line', () => {
  test.each([
    ['horse', 'missingAnswer', 'horse'],
    ['horse;', 'missingAnswer', 'horse'],
    [';hest', 'missingPrompt', 'hest'],
    [`horse;${'x'.repeat(201)}`, 'tooLong', 'horse'],
  ])('is reported with its reason (case %#)', (line, reason, excerpt) => {
    const { skippedLines } = parse(`Animals\ndog;hund\n${line}\ncat;katt`)

    expect(skippedLines).toEqual([{ lineNumber: 3, excerpt, reason }])
  })

  test('is numbered as in an editor, after blank lines and a cell of two lines', () => {
    const { skippedLines } = parse('Verbs\r\n\r\ngo;"går\r\ngikk"\r\nsee')

    expect(skippedLines).toMatchObject([{ lineNumber: 5 }])
  })

  test('does not take its answer from an extra column', () => {
    const { skippedLines } = parse('dog\thund\tnoun\nhorse\t\tnoun\ncat\tkatt\tnoun')

    expect(skippedLines).toMatchObject([{ lineNumber: 2, reason: 'missingAnswer' }])
  })
})

describe('an override', () => {
  test.each([
    ['a custom delimiter', 'dog.*hund', { delimiter: '.*' }],
    ['a title', 'Week 3;Pets\ndog;hund', { firstLineRole: 'title' }],
    ['a header', 'Mine;Yours\ndog;hund', { firstLineRole: 'header' }],
    ['the columns', 'hund;noun;dog', { promptColumnIndex: 2, answerColumnIndex: 0 }],
  ])('sets %s', (_, text, overrides) => {
    expect(parse(text, overrides).pairs).toEqual([['dog', 'hund']])
  })

  test('makes a header a pair', () => {
    expect(parse('front;back', { firstLineRole: 'item' }).pairs).toEqual([['front', 'back']])
  })
})
