export type Cost = { milliseconds: number; newViews: number };

function cpuMilliseconds(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Counts the app's own work: CPU time in JavaScript, and native views created. */
export class Meter {
  viewsCreated = 0;
  private timeAside = 0;

  /** Leaves work out of the count, because a phone would do it in native code or not at all. */
  aside<Result>(work: () => Result): Result {
    const [start, before] = [cpuMilliseconds(), this.timeAside];
    const result = work();
    this.timeAside = before + cpuMilliseconds() - start;
    return result;
  }

  async costOf(action: () => Promise<unknown>): Promise<Cost> {
    const [start, views] = [cpuMilliseconds() - this.timeAside, this.viewsCreated];
    await action();
    return { milliseconds: cpuMilliseconds() - this.timeAside - start, newViews: this.viewsCreated - views };
  }
}
