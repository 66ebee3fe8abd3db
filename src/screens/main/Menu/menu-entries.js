/** The Menu's rows for each role, as `{route, icon, tone}`. A row's title is `menu.<route>`. */
export const MENU_ENTRIES_BY_ROLE = {
  admin: [{route: 'Insights', icon: 'creation', tone: 'violet'}],

  distributor: [],

  sales: [],

  delivery: [],

  scout: [],

  retailer: [],
};
