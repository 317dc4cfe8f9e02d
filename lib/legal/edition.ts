export const LEGAL_PAGES = ["privacy", "terms"] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

/** The day on which the legal pages last changed. Changing it asks every user to agree again. */
export const LEGAL_DATE = "2027-01-08";
