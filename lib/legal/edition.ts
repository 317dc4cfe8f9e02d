/** The day on which the legal pages last changed. Changing it asks every user to agree again. */
export const LEGAL_DATE = "2027-01-08";
