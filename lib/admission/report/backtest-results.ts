/** Undergraduate reports; shares run from 0 to 1. Written by `npm run backtest -- --write`. */
export const BACKTEST = {
  testYear: 2025,
  provinceTracks: 52,
  reports: 2080,
  items: 56473,
  unscored: 746,
  safeHeld: 0.987,
  matchHeld: 0.829,
  reachHeld: 0.244,
  safeMedianRatio: 0.699,
  brier: 0.1,
  calibrationError: 0.014,
  safeHeldFromScore: 0.863,
  lowestSafeHeld: 0.907,
  medianCalibrationError: 0.048,
};
