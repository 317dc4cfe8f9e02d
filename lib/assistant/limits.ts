export const MAX_QUESTION_LENGTH = 500;

/** The most that one answer covers. The largest named group has nine. */
export const MAX_COLLEGES = 10;
