// The native pickers deal in instants, and we deal in IST dates and clock times.
import type { ReactNode } from 'react';
import { dayNumberOf, FIRST_DATE, istClockAt, istDateAt, istInstantOf, LAST_DATE } from '@/lib/engine';

export type PickerProps = {
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string;
  onChange: (value: string) => void;
  label: string;
  className?: string;
  children: ReactNode;
};

// Asia/Kolkata has strayed from IST by up to an hour, which at noon never changes the date.
const noonOf = (date: string): Date => new Date(istInstantOf(dayNumberOf(date), '12:00'));
const ANY_MODERN_DAY = dayNumberOf('2020-01-01');

type NativeProps = {
  mode: PickerProps['mode'];
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
};

export const nativePickerProps = (mode: PickerProps['mode'], value: string): NativeProps => ({
  mode,
  timeZoneName: 'Asia/Kolkata',
  ...(mode === 'date'
    ? { value: noonOf(value), minimumDate: noonOf(FIRST_DATE), maximumDate: noonOf(LAST_DATE) }
    : { value: new Date(istInstantOf(ANY_MODERN_DAY, value)) }),
});

export const pickedValue = (mode: PickerProps['mode'], picked: Date): string =>
  (mode === 'date' ? istDateAt : istClockAt)(picked.getTime());
