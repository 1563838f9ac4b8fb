export type PanchangErrorCode = 'invalid-date' | 'date-out-of-range' | 'invalid-place' | 'no-sunrise';

export class PanchangError extends Error {
  readonly code: PanchangErrorCode;

  constructor(code: PanchangErrorCode, message: string) {
    super(message);
    this.name = 'PanchangError';
    this.code = code;
  }
}

export type Attempt<T> = { value: T; problem?: undefined } | { value?: undefined; problem: PanchangErrorCode };

/** Turns the engine's refusals into values. Anything else is a bug, and still throws. */
export function attempt<T>(work: () => T): Attempt<T> {
  try {
    return { value: work() };
  } catch (error) {
    if (error instanceof PanchangError) return { problem: error.code };
    throw error;
  }
}
