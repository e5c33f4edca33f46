/** Far longer than any line a person types, and short enough to parse between two frames. */
export const MAX_LINE_LENGTH = 2000;

export const TOO_LONG = 'That is over the limit of 2,000 characters.';
