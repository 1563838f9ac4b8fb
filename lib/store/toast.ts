import { create } from 'zustand';
import { SECOND } from '@/lib/engine';

/** An open sheet covers the page, so it shows the toast instead. */
export const useToast = create<{ message: string | null; openSheets: number }>(() => ({
  message: null,
  openSheets: 0,
}));

const READING_TIME_PER_CHARACTER = 60;
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ message: null });
}

export function showToast(message: string): void {
  clearTimeout(timer);
  useToast.setState({ message });
  timer = setTimeout(hideToast, 2 * SECOND + message.length * READING_TIME_PER_CHARACTER);
}
