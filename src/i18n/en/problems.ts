export const problems = {
  fields: {
    invalid: 'This value can’t be used.',
    amountMissing: 'Enter an amount.',
    amountUnreadable: 'Enter the amount in figures, such as 6,000 or 250.50.',
    amountTooPrecise: 'Use at most two digits after the point.',
    amountNotPositive: 'The amount must be more than zero.',
    amountTooLarge: 'The amount can be at most ₹1,00,00,000.',
    notWholePaise: 'The amount must be a whole number of paise.',
    nameMissing: 'Enter a name.',
    nameTooLong: 'Keep the name to 60 characters.',
    textTooLong: 'Keep this to 500 characters.',
    badCharacter: 'This has a character that can’t be stored. Type it again.',
    badId: 'This is not a valid id.',
    dateMissing: 'Choose a date.',
    badDate: 'This is not a real date.',
    badMonth: 'This is not a real month.',
    badTime: 'This is not a real time.',
    badMembers: 'Enter a whole number from 1 to 30.',
    weekdayMissing: 'Choose at least one day.',
    shiftMissing: 'Choose morning, evening or both.',
    figuresDisagree: 'Its saved figures don’t add up.',
  },
  refusals: {
    notFound: 'That record is no longer here.',
    changedSince:
      'The records have changed since then, so nothing was done. Check them and try again.',
    endBeforeJoin: 'The last day can’t be before the joining date.',
    onlyVersion: 'This is the only version, so it can’t be deleted. Change it instead.',
    needsLastDay: 'Choose the last working day first.',
    basisOnlyOnFirst: 'The way a day is priced can change only on the 1st of a month.',
    basisNeedsFiveDays:
      'Pricing by calendar days needs five or more working days a week. Switch to working days from the 1st of the month.',
    datesInsideGap: 'These dates clash with a break in employment. Remove the break first.',
    rejoinTooEarly: 'Choose a date after the last working day.',
    rangeTooLong: 'Mark at most a year at a time.',
    nothingToMark: 'There are no shifts to change on these dates.',
    badSwap: 'Choose one day off and one working day.',
    notLeftYet: 'The final settlement can be made on or after the last working day.',
    noNextMonth: 'Employment ends before next month. Keep it as an advance instead.',
    futureDate: '{{date}} is still to come. Choose today or an earlier day.',
    notEmployed: '{{date}} is outside the employment dates.',
    monthFinalised: '{{month}} is finalised. Reopen it from its Salary tab to make this change.',
    monthNotOver: '{{month}} can be finalised once it is over.',
    monthNotStarted: '{{month}} hasn’t started yet.',
    notOverpaid: '{{month}} is not overpaid.',
    overAllocated: 'Only {{left}} of this advance is left.',
    recoveryTooLarge: 'At most {{most}} can be taken from this month.',
    advanceInUse:
      'Part of this advance has been used: {{uses}}. Remove that from its history first.',
  },
  questions: {
    replaceVersion: {
      title: 'Replace the terms of {{date}}?',
      message: 'A version already starts on that date. The new one will take its place.',
      confirm: 'Replace',
    },
    overTwiceSalary: {
      title: 'Is {{amount}} right?',
      message: 'That is more than twice the monthly salary of {{salary}}.',
      confirm: 'Yes, save',
    },
    sameAmountTwice: {
      title: 'Record {{amount}} again?',
      message: 'The same amount is already recorded on {{date}}.',
      confirm: 'Yes, save',
    },
    noPayThatMonth: {
      title: 'Is it for {{month}}?',
      message: 'That month has no working day, so it will show as overpaid.',
      confirm: 'Yes, save',
    },
    sameName: {
      title: 'Use this name twice?',
      message: 'Another helper has the same name. Add a word, such as the job, to tell them apart.',
      confirm: 'Yes, save',
    },
    overpays: {
      title: 'Take more than is due?',
      message: '{{month}} will be overpaid by {{amount}}.',
      confirm: 'Yes, take it',
    },
    unmarkedShifts: {
      title: 'Finalise {{month}}?',
      message_one: '{{count}} shift is not marked. It will be paid in full.',
      message_other: '{{count}} shifts are not marked. They will be paid in full.',
      confirm: 'Finalise anyway',
    },
    reopen: {
      title: 'Reopen {{month}}?',
      message:
        'Its saved figures will be cleared and worked out afresh, and its attendance and extras can be edited again.',
      confirm: 'Reopen',
    },
  },
  failures: {
    notSaved: 'Not saved, and nothing has changed. Try again. ({{cause}})',
    diskFull: 'Not saved: the device’s storage is full. Free some space and try again.',
    writeFailed:
      'Not saved, and nothing has changed. The device’s storage may be full. ({{cause}})',
    wontOpen: {
      title: 'The ledger won’t open',
      message:
        'Your records have not been changed or replaced. Close the app, check that the device has free space, and try again.',
    },
    elsewhere: {
      title: 'The ledger is open in another tab',
      message: 'Carry on there, or close that tab and this one will take over.',
    },
    newer: {
      title: 'Update the app',
      message:
        'These records were saved by a newer release. They are untouched, and will open once the app is updated.',
    },
    screen: {
      title: 'This screen couldn’t be shown',
      message: 'Your records are safe.',
    },
    missing: {
      title: 'Nothing here',
      message: 'This page or record isn’t in the ledger.',
    },
  },
} as const;
