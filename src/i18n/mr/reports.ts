import type { Catalogue } from '../catalogue';

export const reports: Pick<Catalogue, 'reports'> = {
  reports: {
    title: 'अहवाल',
  },
};
