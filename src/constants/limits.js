// The server enforces the same limits; these let a form refuse input offline.
export const MAX_QTY = 99_999;
export const MAX_LINE_COUNT = 500;
export const MAX_PRICE = 9_999_999_99;
export const MAX_ORDER_TOTAL = 999_999_999_999_99;
export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 60;
export const MAX_REASON_LENGTH = 500;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_PHONE_LENGTH = 40;
export const MAX_STOP_COUNT = 200;
export const MAX_PAGE_SIZE = 500;
export const MAX_SELECTED_ORDER_COUNT = 100;
