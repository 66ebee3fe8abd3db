const BYTE_ORDER_MARK = '\uFEFF';
export const CSV_CONFIG = {responseType: 'text'};

// Decoding a response as text can drop the mark, and Excel needs it to read UTF-8.
export const restoreByteOrderMark = text =>
  text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
