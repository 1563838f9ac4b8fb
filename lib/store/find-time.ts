import { create } from 'zustand';
import { FIRST_TIME_SEARCH, type TimeSearch } from '@/lib/saved/find-time';

export const useTimeSearch = create<TimeSearch>(() => FIRST_TIME_SEARCH);
