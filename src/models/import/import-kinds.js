const RETAILER_HEADERS = [
  'Shop name',
  'Phone',
  'Owner name',
  'Category',
  'Latitude',
  'Longitude',
];

/** The changes that each import publishes, and the headers of its template by role. */
export const IMPORT_KINDS = {
  products: {
    topics: ['catalog'],
    headers: {
      admin: ['SKU', 'Name', 'Brand', 'Unit', 'Pack size', 'Price', 'Active'],
    },
  },
  retailers: {
    topics: ['retailer'],
    headers: {
      admin: [...RETAILER_HEADERS, 'Area', 'Distributor'],
      distributor: RETAILER_HEADERS,
    },
  },
  prices: {
    topics: ['catalog'],
    headers: {distributor: ['SKU', 'Name', 'Price', 'In stock']},
  },
};
