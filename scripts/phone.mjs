import { expo } from './expo.mjs';

expo(['start']);
