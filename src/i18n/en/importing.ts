export const importing = {
  importing: {
    title: 'Import attendance',
    hint: 'From a spreadsheet saved as CSV',
    intro:
      'Save the sheet as “CSV UTF-8”, with a row for each day. You will see what changes before anything is saved.',
    example: 'For example',
    legend:
      'P is present, A absent, L paid leave, W weekly off and C cancelled. One Status column marks the whole day. A blank cell changes nothing.',
    pick: 'Choose a CSV file',
    pickAnother: 'Choose another file',
    reading: 'Reading…',
    saving: 'Importing…',
    confirm_one: 'Import {{count}} shift',
    confirm_other: 'Import {{count}} shifts',
    done_one: '{{count}} shift imported',
    done_other: '{{count}} shifts imported',
    noCopy: 'Nothing was imported, because a safety copy couldn’t be made first: {{cause}}',
    nothing: 'This file changes nothing',
    added: 'New',
    changed: 'Changed',
    skipped: 'Skipped',
    unread: 'Columns not read: {{names}}',
    row: 'Row {{row}}',
    rows: 'Rows {{row}}–{{lastRow}}',
    showMore: 'Show more ({{total}})',
    dateOrder: 'Which day is {{text}}, in row {{row}}?',
    outside: 'Some days are outside the employment dates',
    problems: {
      tooLarge: 'This file is over 10 MB. Split it into smaller files.',
      unreadable: 'The file couldn’t be read: {{text}}',
      notCsv:
        'This isn’t a CSV file in UTF-8. In the spreadsheet, choose Save as, then “CSV UTF-8”.',
      noHeader:
        'No row of headings was found. The sheet needs a Date column, and Status or AM status and PM status.',
      columnTwice: 'Row {{row}}: another column means the same as “{{text}}”. Remove one of them.',
      openQuote:
        'Row {{row}} has a quotation mark that isn’t closed, so the rows after it can’t be told apart. Close or remove it.',
      severalHelpers:
        'Row {{row}} is for someone else, “{{text}}”. Import one helper’s rows at a time.',
      mixedDates:
        '“{{text}}” in row {{row}} has the month first, but other dates have the day first. Write them all one way.',
      tooManyRows: 'This file has over 2,50,000 rows. Split it into smaller files.',
    },
    skips: {
      noDate: 'There is no date.',
      badDate: '“{{text}}” isn’t a full date. Write it like 25/06/2026.',
      wrongWeekday: '{{date}} doesn’t fall on “{{text}}”. Correct one of them.',
      extraCells: 'It has more cells than there are headings, starting with “{{text}}”.',
      badShift: '“{{text}}” isn’t a shift. Write AM or PM.',
      badStatus: '“{{text}}” isn’t a status. Write P, A, L (paid leave), W or C.',
      badTime: '“{{text}}” isn’t a time, and is left out. Write it like 7:45 am.',
      badMembers: '“{{text}}” isn’t a number of members from 1 to 30, and is left out.',
      tooLong: '“{{text}}” is over 500 characters, and is left out.',
      garbled: '“{{text}}” has lost its letters, and is left out. Save the sheet as “CSV UTF-8”.',
      conflict: 'The file says two different things about {{date}}. Keep one of them.',
      future: 'Still to come, so it can’t be marked yet.',
      notEmployed: 'Outside the employment dates.',
      finalised: '{{month}} is finalised. Reopen it from Salary to change it.',
    },
    counts: {
      added: 'New shifts',
      changed: 'Shifts that change',
      unchanged: 'Shifts already the same',
      skipped: 'Rows with something skipped',
    },
  },
} as const;
