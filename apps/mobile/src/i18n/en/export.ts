export const exporting = {
  title: 'Export “{{title}}”',
  empty: { title: 'Nothing to export yet', message: 'Add a word to this list first.' },
  plainText: {
    title: 'Plain text',
    description: 'Readable in any message or e-mail',
    tooLong: 'Too long for a message. Send a file.',
  },
  textFile: { title: 'Text file', description: 'The same text, as an attachment' },
  listFile: { title: 'List file', description: 'Opens in Tallyword with its languages' },
  link: {
    title: 'Link',
    description: 'One tap to import',
    tooLong: 'Too long for a link. Send a file.',
  },
  submission: {
    title: 'Submit to public page',
    description: 'Sends it by e-mail for everyone to use',
    confirmTitle: 'Make this list public?',
    confirmMessage:
      'Once it is published, anyone can see and download its title and words. Check that it holds nothing private.',
    withMailAccount: {
      instruction: 'Your mail app opens with the list attached, addressed to',
      confirm: 'Write e-mail',
    },
    withoutMailAccount: {
      instruction: 'Choose an e-mail app in the share sheet, and send the file to',
      confirm: 'Copy address and share',
    },
    subject: 'Word list for the public page: {{title}}',
    body: 'Please publish the attached word list for everyone to use.\n\n{{title}}\n{{description}}',
    mailError: 'Could not open the mail app',
  },
} as const
