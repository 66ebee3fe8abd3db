// The users that server/dev/demo/network.py seeds.
export const TEST_PASSWORD = 'shelfway-demo';

export const TEST_LOGINS = {
  'Company admin': 'admin@example.com',
  Distributor: 'distributor@example.com',
  'Sales executive': 'sales@example.com',
  'Delivery executive': 'delivery@example.com',
  'Retail scout': 'scout@example.com',
  Retailer: 'retailer@example.com',
  'Two workspaces': 'multi@example.com',
  'Second company': 'brightline@example.com',
};
