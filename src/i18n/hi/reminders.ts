import type { Catalogue } from '../catalogue';

export const reminders: Pick<Catalogue, 'reminders'> = {
  reminders: {
    title: 'रिमाइंडर',
  },
};
