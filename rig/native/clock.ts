type Timer = { at: number; every?: number; run: () => void };
type Callback = (...args: unknown[]) => void;

const FRAME_TIME = 16;

/** The phone's time, which moves only when a scenario waits. */
export class Clock {
  private readonly timers = new Map<number, Timer>();
  private lastId = 0;

  constructor(public now: number) {}

  after(delay: number, run: () => void, every?: number): number {
    this.timers.set(++this.lastId, { at: this.now + delay, every, run });
    return this.lastId;
  }

  cancelAll(): void {
    this.timers.clear();
  }

  /** Runs the earliest timer that is due by `end`, and says whether there was one. */
  runNext(end: number): boolean {
    let next: [number, Timer] | undefined;
    for (const entry of this.timers) if (entry[1].at <= end && entry[1].at < (next?.[1].at ?? Infinity)) next = entry;
    if (!next) return false;
    const [id, timer] = next;
    this.now = Math.max(this.now, timer.at);
    if (timer.every) timer.at = this.now + timer.every;
    else this.timers.delete(id);
    timer.run();
    return true;
  }

  /** The timer functions that a phone's runtime provides. */
  globals(): object {
    const cancel = (id: number): void => void this.timers.delete(id);
    return {
      setTimeout: (run: Callback, delay = 0, ...args: unknown[]) => this.after(delay, () => run(...args)),
      setInterval: (run: Callback, delay = 1, ...args: unknown[]) => this.after(delay, () => run(...args), delay || 1),
      requestAnimationFrame: (run: Callback) => this.after(FRAME_TIME, () => run(this.now)),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => this.now,
    };
  }

  /** Makes `Date.now()` and `new Date()` read this clock. */
  governDate(RealDate: DateConstructor): DateConstructor {
    RealDate.now = () => this.now;
    return new Proxy(RealDate, {
      construct: (target, args, newTarget) => Reflect.construct(target, args.length > 0 ? args : [this.now], newTarget),
    });
  }
}
