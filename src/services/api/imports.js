import {MULTIPART_CONFIG} from './request-configs';

// A workbook of 50,000 rows takes far longer to send and read than an ordinary request.
const IMPORT_TIMEOUT_MS = 180_000;

const SENDERS = {
  products: (api, ...request) => api.post('/imports/products', ...request),
  retailers: (api, ...request) => api.post('/imports/retailers', ...request),
  prices: (api, ...request) => api.post('/imports/prices', ...request),
};

/**
 * @param {'products' | 'retailers' | 'prices'} kind
 * @param {import('./schema').ImportForm} fields
 * @param {(fraction: number) => void} onProgress Receives the part of the file that was sent.
 * @returns {Promise<import('./schema').ImportResult>}
 */
export const importFile = (api, kind, fields, onProgress) => {
  const {file, columnMapping, ...options} = fields;
  const form = new FormData();
  form.append('file', file);
  form.append('columnMapping', JSON.stringify(columnMapping));
  Object.entries(options)
    .filter(([, value]) => value !== null)
    .forEach(([name, value]) => form.append(name, String(value)));
  return SENDERS[kind](api, form, {
    ...MULTIPART_CONFIG,
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
};
