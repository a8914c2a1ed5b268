import { common } from './common';
import { home } from './home';
import { marking } from './marking';
import { problems } from './problems';

export const en = {
  ...common,
  ...home,
  ...marking,
  ...problems,
};
