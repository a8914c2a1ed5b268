export const reminders = {
  reminders: {
    title: 'Reminders',
    needPhone: 'Reminders need the phone app. A browser can’t show them once it is closed.',
    kinds: {
      AM: {
        label: 'Morning attendance',
        hint: 'Only if it isn’t marked yet',
        time: 'Morning reminder at',
      },
      PM: {
        label: 'Evening attendance',
        hint: 'Only if it isn’t marked yet',
        time: 'Evening reminder at',
      },
      REVIEW: {
        label: 'Monthly salary review',
        hint: 'Unless the month is finalised',
        time: 'Review reminder at',
      },
    },
    reviewDay: 'Review day',
    dayOfMonth: 'Day {{day}} of each month',
    forLastMonth: 'For the month before',
    forThisMonth: 'For the month that is ending',
    notAllowed: 'Reminders can’t appear while notifications are off for this app.',
    allow: 'Allow notifications',
    openSettings: 'Enable in system settings',
    failed: 'The phone couldn’t set the reminders. Try again in Settings. ({{cause}})',
    unmarked: {
      AM: 'Morning attendance not marked for {{names}}',
      PM: 'Evening attendance not marked for {{names}}',
    },
    review: 'Time to review {{month}}’s salary',
    allPresent: 'All present',
    allAbsent: 'All absent',
    nothingToMark: '{{when}}: nothing was left to mark',
  },
} as const;
