/** Each feature's texts. They are merged, so several can add keys under `errors` or `tabs`. */
export const BUNDLES = [
  {en: require('./account/en.json'), hi: require('./account/hi.json')},
  {en: require('./common/en.json'), hi: require('./common/hi.json')},
  {en: require('./fulfilment/en.json'), hi: require('./fulfilment/hi.json')},
  {en: require('./errors/en.json'), hi: require('./errors/hi.json')},
  {en: require('./field/en.json'), hi: require('./field/hi.json')},
  {en: require('./imports/en.json'), hi: require('./imports/hi.json')},
  {en: require('./network/en.json'), hi: require('./network/hi.json')},
  {
    en: require('./notifications/en.json'),
    hi: require('./notifications/hi.json'),
  },
  {en: require('./ordering/en.json'), hi: require('./ordering/hi.json')},
  {en: require('./photos/en.json'), hi: require('./photos/hi.json')},
  {en: require('./reports/en.json'), hi: require('./reports/hi.json')},
  {en: require('./schemes/en.json'), hi: require('./schemes/hi.json')},
  {en: require('./session/en.json'), hi: require('./session/hi.json')},
  {en: require('./suggestions/en.json'), hi: require('./suggestions/hi.json')},
  {en: require('./sync/en.json'), hi: require('./sync/hi.json')},
];
