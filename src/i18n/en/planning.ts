export const planning = {
  range: {
    title: 'Mark dates',
    pick: 'Tap the first and the last day.',
    away: 'Away: paid leave first, then unpaid',
    now: 'Change in pay',
    later: 'Change once confirmed',
    replaces: 'Marks replaced: {{total}}',
    saved: 'Shifts changed: {{total}}',
    split: 'Shifts: {{paid}} paid leave, {{unpaid}} unpaid',
    examples: 'Several days away, or leave to come',
  },
  swap: {
    worksOn: 'Works on this day off',
    restsOn: 'Takes this day off instead',
    saved: 'Day off swapped, with no cut in pay',
    hint: 'Neither day changes the pay.',
  },
  catchUp: {
    hint: 'Tap a day to mark an exception.',
    rest: 'The rest came',
    empty: 'Every earlier shift is marked',
  },
} as const;
