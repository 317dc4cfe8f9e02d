export const BANDS = ["reach", "match", "safe"] as const;
export type Band = (typeof BANDS)[number];

/** The highest ratio of rank to reference rank that each band takes. */
export const BAND_EDGES = { safe: 0.85, match: 1.05, reach: 1.25 } as const;

export const BAND_CAP = 10;

export function bandOfRatio(ratio: number): Band | null {
  if (ratio <= BAND_EDGES.safe) return "safe";
  if (ratio <= BAND_EDGES.match) return "match";
  return ratio <= BAND_EDGES.reach ? "reach" : null;
}

export function isRiskier(band: Band, than: Band): boolean {
  return band !== than && BAND_EDGES[band] > BAND_EDGES[than];
}
