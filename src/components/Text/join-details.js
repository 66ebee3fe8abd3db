const NO_BREAK_SPACE = '\u00A0';

/** Joins short texts with dots, such that a line can break only after a dot. */
export const joinDetails = details =>
  details
    .map(text => text.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
