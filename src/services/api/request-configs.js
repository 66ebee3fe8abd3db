export const CSV_CONFIG = {responseType: 'text'};

// Under the client's default type, axios would convert a FormData body to JSON.
export const MULTIPART_CONFIG = {
  headers: {'Content-Type': 'multipart/form-data'},
};
