/** Undergraduate reports; shares run from 0 to 1. Written by `npm run backtest -- --write`. */
export const BACKTEST = {
  testYear: 2025,
  provinceTracks: 52,
  reports: 2080,
  items: 56397,
  unscored: 891,
  safeHeld: 0.984,
  matchHeld: 0.841,
  reachHeld: 0.258,
  safeMedianRatio: 0.7,
  brier: 0.098,
  calibrationError: 0.015,
  lowestSafeHeld: 0.931,
  medianCalibrationError: 0.052,
};
