import type { Catalogue } from '../catalogue';
import { backup } from './backup';
import { common } from './common';
import { copies } from './copies';
import { helpers } from './helpers';
import { home } from './home';
import { importing } from './importing';
import { marking } from './marking';
import { payments } from './payments';
import { planning } from './planning';
import { problems } from './problems';
import { reminders } from './reminders';
import { reports } from './reports';
import { salary } from './salary';
import { settings } from './settings';
import { settling } from './settling';
import { slip } from './slip';
import { year } from './year';

export const mr: Catalogue = {
  ...backup,
  ...common,
  ...copies,
  ...helpers,
  ...home,
  ...importing,
  ...marking,
  ...payments,
  ...planning,
  ...problems,
  ...reminders,
  ...reports,
  ...salary,
  ...settings,
  ...settling,
  ...slip,
  ...year,
};
