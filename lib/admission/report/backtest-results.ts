/** Undergraduate reports; shares run from 0 to 1. Written by `npm run backtest -- --write`. */
export const BACKTEST = {
  testYear: 2025,
  provinceTracks: 52,
  reports: 2080,
  items: 56421,
  unscored: 795,
  safeHeld: 0.984,
  matchHeld: 0.827,
  reachHeld: 0.244,
  safeMedianRatio: 0.698,
  brier: 0.102,
  calibrationError: 0.016,
  lowestSafeHeld: 0.91,
  medianCalibrationError: 0.052,
};
