import { renderRouter } from 'expo-router/testing-library';
import { testLedger } from './ledger';

/**
 * Starts the whole app at an address, on real SQLite. `prepare` fills the ledger first, and what
 * it returns may be used to make the address.
 */
export async function renderApp({
  at = '2026-06-24T09:00:00',
  url = '/',
  prepare = async () => {},
} = {}) {
  const home = await testLedger('2026-06-01', 'ledger.db');
  const prepared = await prepare(home);
  home.goTo(at.slice(0, 10));
  jest.useFakeTimers({ now: new Date(at) });
  const rendering = renderRouter('./src/app', {
    initialUrl: typeof url === 'function' ? url(prepared) : url,
  });
  jest.setSystemTime(new Date(at));
  await rendering;
  return { ...home, prepared };
}
