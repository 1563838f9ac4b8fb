export type FeedProblem = 'offline' | 'not-a-calendar' | 'cut-off' | 'nothing-usable' | 'too-large' | 'too-many';

export class FeedError extends Error {
  readonly problem: FeedProblem;

  constructor(problem: FeedProblem) {
    super(`The calendar feed failed: ${problem}`);
    this.name = 'FeedError';
    this.problem = problem;
  }
}
