import { openEarly } from './opening';

openEarly();
