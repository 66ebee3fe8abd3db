const BYTE_ORDER_MARK = '\uFEFF';

/** Adds the byte order mark, which Excel needs for UTF-8 and which decoding a response can drop. */
export const shareCsv = (sharing, fileName, text) =>
  sharing.shareFile({
    fileName,
    content: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
    mimeType: 'text/csv',
  });
