import type { ReactNode } from 'react';

export const OPENING_TIME = 280;
export const CLOSING_TIME = 220;

export type SheetMotionProps = {
  isOpen: boolean;
  /** How far below its place the panel starts. */
  rise: number;
  scrim: ReactNode;
  children: ReactNode;
};
