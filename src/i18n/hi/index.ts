import type { Catalogue } from '../catalogue';
import { backup } from './backup';
import { common } from './common';
import { helpers } from './helpers';
import { home } from './home';
import { marking } from './marking';
import { payments } from './payments';
import { problems } from './problems';
import { salary } from './salary';

export const hi: Catalogue = {
  ...backup,
  ...common,
  ...helpers,
  ...home,
  ...marking,
  ...payments,
  ...problems,
  ...salary,
};
