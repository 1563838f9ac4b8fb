const EIGHTHS = {
  rahukaal: [8, 2, 7, 5, 6, 4, 3],
  yamaganda: [5, 4, 3, 2, 1, 7, 6],
  gulika: [7, 6, 5, 4, 3, 2, 1],
};

/** Rahukaal, Yamaganda and Gulika, worked from their tables alone. */
export function badEighthsOf({ sunrise, sunset, weekday }) {
  const eighth = (sunset - sunrise) / 8;
  return Object.entries(EIGHTHS).map(([kind, table]) => ({
    kind,
    start: sunrise + (table[weekday] - 1) * eighth,
    end: sunrise + table[weekday] * eighth,
  }));
}
