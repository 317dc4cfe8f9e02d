/** Undergraduate reports; shares run from 0 to 1. Written by `npm run backtest -- --write`. */
export const BACKTEST = {
  testYear: 2025,
  provinceTracks: 52,
  reports: 2080,
  items: 56464,
  unscored: 755,
  safeHeld: 0.987,
  matchHeld: 0.83,
  reachHeld: 0.244,
  safeMedianRatio: 0.699,
  brier: 0.1,
  calibrationError: 0.015,
  safeHeldFromScore: 0.864,
  lowestSafeHeld: 0.913,
  medianCalibrationError: 0.05,
};
