import { randomUUID as id } from 'node:crypto';

const AT = '2026-01-01T00:00:00.000Z';

/** The text of a backup in which every helper has both shifts marked on each day from 2016. */
export function largeBackup({ helpers: count, days }) {
  const helpers = Array.from({ length: count }, (_, index) => ({
    ...{ id: id(), name: `Helper ${index + 1}`, joinDate: '2016-01-01', endDate: null },
    ...{ createdAt: AT, archived: false },
  }));
  const versions = (terms) =>
    helpers.map((helper) => ({
      id: id(),
      helperId: helper.id,
      effectiveFrom: '2016-01-01',
      ...terms,
    }));
  const attendance = Array.from({ length: days * count * 2 }, (_, index) => ({
    id: id(),
    helperId: helpers[index % count].id,
    date: new Date(Date.UTC(2016, 0, 1 + Math.floor(index / count / 2))).toISOString().slice(0, 10),
    shift: Math.floor(index / count) % 2 ? 'PM' : 'AM',
    status: index % 23 ? 'PRESENT' : 'ABSENT_UNPAID',
    ...{ arrivalTime: null, memberCount: null, workDone: [], foodPrepared: null },
    ...{ notes: index % 11 ? null : 'आज उशीर झाला', notesLang: 'mr', updatedAt: AT },
  }));
  return JSON.stringify({
    ...{ format: 'helper-ledger', version: 1, exportedAt: AT, helpers, attendance },
    salaryTerms: versions({ monthlyAmountPaise: 6000_00 }),
    schedules: versions({ weekdays: [1, 2, 3, 4, 5, 6, 7], morning: true, evening: true }),
    ...{ periods: [], payments: [], allocations: [], extras: [] },
  });
}
