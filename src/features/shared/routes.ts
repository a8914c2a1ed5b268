import { router, useLocalSearchParams } from 'expo-router';
import { isMonth, monthOf } from '@/domain/calendar';
import { useToday } from '@/ui/today';

export const HELPER_TABS = ['calendar', 'table', 'salary', 'payments', 'extras'] as const;
export type HelperTab = (typeof HELPER_TABS)[number];

type HelperPage =
  | HelperTab
  | ('edit' | 'shift' | 'terms' | 'range' | 'swap')
  | ('payment' | 'advance' | 'allocate' | 'repay' | 'extra' | 'settle' | 'final')
  | ('slip' | 'import');

type Params = Record<string, string | undefined>;

export function hrefOf(path: string, params: Params = {}) {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export const helperHref = (helperId: string, page: HelperPage, params?: Params) =>
  hrefOf(`/helpers/${helperId}/${page}`, params);

/** `navigate` rather than `push`, so that a double tap opens one screen. */
export const open = (href: string) => router.navigate(href);

/** The helper and month in the address. A missing or malformed month is the current one. */
export function useHelperParams() {
  const { id, month } = useLocalSearchParams<{ id: string; month?: string }>();
  const today = useToday();
  return {
    helperId: id,
    month: typeof month === 'string' && isMonth(month) ? month : monthOf(today),
  };
}
