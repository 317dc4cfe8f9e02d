/** Undergraduate reports; shares run from 0 to 1. Written by `npm run backtest -- --write`. */
export const BACKTEST = {
  testYear: 2025,
  provinceTracks: 52,
  reports: 2080,
  items: 56449,
  unscored: 773,
  safeHeld: 0.987,
  matchHeld: 0.831,
  reachHeld: 0.249,
  safeMedianRatio: 0.699,
  brier: 0.101,
  calibrationError: 0.014,
  safeHeldFromScore: 0.864,
  lowestSafeHeld: 0.913,
  medianCalibrationError: 0.051,
};
