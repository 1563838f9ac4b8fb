const FIRST_YEAR = 1898;
const YEARS_PER_STEP = 2;

/** TT − UT in seconds on 1 January of every second year, from Swiss Ephemeris 2.10.03. A forecast after the 2020s. */
const DELTA_T_SECONDS = [
  -3.87, -1.99, 0.61, 3.5, 6.23, 8.68, 11.13, 13.74, 16.31, 18.51, 20.25, 21.61, 22.68, 23.48, 24.02, 24.31, 24.42,
  24.37, 24.24, 24.08, 24.06, 24.42, 25.35, 26.51, 27.5, 28.24, 28.93, 29.7, 30.62, 31.35, 32.18, 33.15, 34, 35.03,
  36.54, 38.29, 40.18, 42.23, 44.49, 46.46, 48.54, 50.54, 52.17, 53.79, 54.87, 55.82, 56.86, 58.31, 59.99, 61.63, 62.97,
  63.83, 64.3, 64.57, 64.85, 65.46, 66.07, 66.6, 67.28, 68.1, 68.97, 69.36, 69.29, 69.1, 68.9, 68.8, 69.28, 69.76,
  70.26, 70.76, 71.28, 71.8, 72.33, 72.88, 73.44, 74, 74.58, 75.17, 75.77, 76.38, 77.01, 77.64, 78.29, 78.95, 79.62,
  80.31, 81.01, 81.72, 82.45, 83.19, 83.94, 84.7, 85.49, 86.28, 87.09, 87.92, 88.76, 89.61, 90.48, 91.36, 92.27, 93.18,
  94.11,
];

/** How far the even time of the series (TT) runs ahead of the Earth’s clock (UT). */
export function deltaTSeconds(daysFromJ2000: number): number {
  const position = (2000 + daysFromJ2000 / 365.25 - FIRST_YEAR) / YEARS_PER_STEP;
  const step = Math.min(Math.max(Math.floor(position), 0), DELTA_T_SECONDS.length - 2);
  return DELTA_T_SECONDS[step] + (DELTA_T_SECONDS[step + 1] - DELTA_T_SECONDS[step]) * (position - step);
}
