// Dashboards, reports and insights as the API returns them.
import {buildCompany} from './records';

export const buildDashboard = overrides => ({
  from: '2026-12-12',
  to: '2027-01-10',
  currency: 'INR',
  orderCount: 1284,
  orderValue: '1247000.00',
  activeRetailerCount: 412,
  fillRate: 94.2,
  coverage: 78.4,
  previous: {
    orderCount: 1200,
    orderValue: '1000000.00',
    fillRate: 95.2,
    coverage: 78.4,
  },
  dailySales: [
    {date: '2027-01-08', orderCount: 1, orderValue: '600.00'},
    {date: '2027-01-09', orderCount: 2, orderValue: '1200.00'},
    {date: '2027-01-10', orderCount: 0, orderValue: '0.00'},
  ],
  ...overrides,
});

export const buildReport = overrides => ({
  from: '2026-12-12',
  to: '2027-01-10',
  currency: 'INR',
  companyId: 'company-1',
  companies: [buildCompany()],
  canCombineCompanies: true,
  rows: [
    {
      id: 'product-1',
      name: 'Sunflower Oil 1 L',
      qty: 10,
      orderValue: '1200.00',
    },
    {id: 'product-2', name: 'Iodised Salt 1 kg', qty: 20, orderValue: '440.00'},
  ],
  totals: {orderCount: 2, qty: 30, orderValue: '1640.00'},
  previousTotals: null,
  ...overrides,
});

export const buildInsight = overrides => ({
  id: 'insight-1',
  periodFrom: '2026-12-12',
  periodTo: '2027-01-10',
  orderCount: 1284,
  engine: 'built_in',
  createdAt: '2027-01-10T03:44:00Z',
  items: [
    {
      title: 'Sunflower Oil 1 L sold less',
      detail: 'Down ₹58,200 on the previous period.',
      metric: '−31%',
      kind: 'product_fell',
      tone: 'negative',
      evidence: {
        name: 'sales-by-product',
        from: '2026-12-12',
        to: '2027-01-10',
        areaId: null,
        areaName: null,
      },
    },
  ],
  ...overrides,
});
