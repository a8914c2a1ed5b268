import { createContext, use } from 'react';
import type { Day } from '@/domain/calendar';

export const TodayContext = createContext<Day>('');

/** The local date, which moves on at midnight while the app is open. */
export const useToday = () => use(TodayContext);
