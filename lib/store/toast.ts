import { create } from 'zustand';
import { SECOND } from '@/lib/engine';

export type ToastAction = { label: string; onPress: () => void };

/** An open sheet covers the page, so the topmost sheet shows the toast instead. */
export const useToast = create<{ message: string | null; action?: ToastAction; openSheets: number }>(() => ({
  message: null,
  openSheets: 0,
}));

const READING_TIME_PER_CHARACTER = 60;
const TIME_TO_ACT = 6 * SECOND;
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ message: null, action: undefined });
}

/** A toast with an action, such as Undo, stays longer. */
export function showToast(message: string, action?: ToastAction): void {
  clearTimeout(timer);
  useToast.setState({ message, action });
  timer = setTimeout(hideToast, (action ? TIME_TO_ACT : 2 * SECOND) + message.length * READING_TIME_PER_CHARACTER);
}
