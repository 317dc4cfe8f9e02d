/** Undergraduate reports; shares run from 0 to 1. Written by `npm run backtest -- --write`. */
export const BACKTEST = {
  testYear: 2025,
  provinceTracks: 52,
  reports: 2080,
  items: 56414,
  unscored: 799,
  safeHeld: 0.986,
  matchHeld: 0.829,
  reachHeld: 0.249,
  safeMedianRatio: 0.698,
  brier: 0.102,
  calibrationError: 0.018,
  safeHeldFromScore: 0.864,
  lowestSafeHeld: 0.91,
  medianCalibrationError: 0.052,
};
