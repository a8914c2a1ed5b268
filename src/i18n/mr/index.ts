import type { Catalogue } from '../catalogue';
import { common } from './common';
import { home } from './home';
import { marking } from './marking';
import { problems } from './problems';

export const mr: Catalogue = {
  ...common,
  ...home,
  ...marking,
  ...problems,
};
