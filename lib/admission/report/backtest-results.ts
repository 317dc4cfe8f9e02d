/** Undergraduate reports; shares run from 0 to 1. Written by `npm run backtest -- --write`. */
export const BACKTEST = {
  testYear: 2025,
  provinceTracks: 52,
  reports: 2080,
  items: 56464,
  unscored: 824,
  safeHeld: 0.982,
  matchHeld: 0.777,
  reachHeld: 0.269,
  safeMedianRatio: 0.7,
  brier: 0.109,
  calibrationError: 0.013,
  lowestSafeHeld: 0.9,
  medianCalibrationError: 0.059,
};
