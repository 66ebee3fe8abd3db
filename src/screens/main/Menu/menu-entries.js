/** The Menu's rows for each role, as `{route, icon, tone}`. A row's title is `menu.<route>`. */
export const MENU_ENTRIES_BY_ROLE = {
  admin: [
    {route: 'Orders', icon: 'receipt-text-outline', tone: 'primary'},
    {route: 'Schemes', icon: 'sale-outline', tone: 'success'},
    {route: 'AreasAndRoutes', icon: 'map-outline', tone: 'warning'},
    {
      route: 'TeamActivity',
      icon: 'map-marker-account-outline',
      tone: 'success',
    },
    {route: 'Surveys', icon: 'clipboard-text-outline', tone: 'warning'},
    {route: 'Insights', icon: 'creation', tone: 'violet'},
    {route: 'Users', icon: 'account-multiple-outline', tone: 'primary'},
  ],

  distributor: [
    {route: 'Prices', icon: 'tag-outline', tone: 'success'},
    {route: 'Staff', icon: 'account-multiple-outline', tone: 'primary'},
    {route: 'Companies', icon: 'domain', tone: 'warning'},
    {
      route: 'TeamActivity',
      icon: 'map-marker-account-outline',
      tone: 'success',
    },
  ],

  sales: [],

  delivery: [],

  scout: [],

  retailer: [
    {route: 'ShopDetails', icon: 'storefront-outline', tone: 'success'},
  ],
};
