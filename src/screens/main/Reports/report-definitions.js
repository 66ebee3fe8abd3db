import {formatAreaName} from '../../../models/area/area';
import {STATUS_TONES} from '../../../models/order/order';
import {formatCategory} from '../../../models/retailer/category';
import {formatPercent} from '../../../utils/format-figures';

const SALES = {
  section: 'sales',
  headline: ['orderValue'],
  chartField: 'orderValue',
  columns: ['orderCount', 'orderValue'],
  initialSort: {field: 'orderValue', isDescending: true},
};

const openSubareas = (name, row) => [
  'Report',
  {name, areaId: row.id, title: row.name},
];

// A distributor's coverage rows are shop categories, which have no id.
const getCoverageName = row =>
  row.id ? formatAreaName(row.name) : formatCategory(row.name);

/**
 * What the Report screen shows for each report. Its texts are under `reports.<name>`, and a
 * field's labels are `figures.<field>` and, in the table, `columns.<field>`.
 *
 * - `headline`: the fields of the totals above the chart. The first is compared with the
 *   previous period.
 * - `chartField` and `columns`: the fields of each row.
 * - `getName(row, t)`, `getCaption(row, t)`, `getTone(row)`: optional.
 * - `getDrillDown(row, filters)`: optional; the route and parameters that a row opens.
 *
 * Each function receives the row as the API returns it.
 */
export const REPORT_DEFINITIONS = {
  'sales-by-product': {
    ...SALES,
    icon: 'package-variant-closed',
    tone: 'primary',
    isForDistributors: true,
    columns: ['qty', 'orderValue'],
  },
  'sales-by-area': {
    ...SALES,
    icon: 'map-outline',
    tone: 'success',
    getName: row => formatAreaName(row.name),
    getDrillDown: row => row.hasSubareas && openSubareas('sales-by-area', row),
  },
  'sales-by-distributor': {
    ...SALES,
    icon: 'warehouse',
    tone: 'violet',
    getCaption: (row, t) =>
      `${t('figures.fillRate')} ${formatPercent(row.fillRate)}`,
  },
  'sales-by-salesperson': {
    ...SALES,
    icon: 'account-tie-outline',
    tone: 'warning',
    isForDistributors: true,
    getName: (row, t) => (row.id ? row.name : t('reports.retailerOrders')),
  },
  'order-status': {
    ...SALES,
    section: 'operations',
    icon: 'truck-check-outline',
    tone: 'primary',
    isForDistributors: true,
    headline: ['orderCount', 'fillRate'],
    chartField: 'orderCount',
    initialSort: null,
    getName: (row, t) => t(`orderStatus.${row.status}`),
    getCaption: (row, t) =>
      row.isInTotals === false && t('reports.notInTotals'),
    getTone: row => STATUS_TONES[row.status],
  },
  'visit-compliance': {
    section: 'operations',
    icon: 'map-marker-check-outline',
    tone: 'success',
    headline: ['compliance', 'stopCompletion'],
    chartField: 'compliance',
    columns: ['visitCount', 'compliance'],
    initialSort: {field: 'visitCount', isDescending: true},
    getCaption: (row, t) =>
      t('reports.stopsVisited', {
        visited: row.visitedStopCount,
        count: row.plannedStopCount,
      }),
  },
  coverage: {
    section: 'market',
    icon: 'store-check-outline',
    tone: 'warning',
    isForDistributors: true,
    headline: ['coverage', 'activeRetailerCount'],
    chartField: 'coverage',
    columns: ['uncoveredRetailerCount', 'coverage'],
    initialSort: {field: 'uncoveredRetailerCount', isDescending: true},
    getName: getCoverageName,
    getCaption: (row, t) =>
      t('reports.shopsCovered', {
        covered: row.coveredRetailerCount,
        count: row.activeRetailerCount,
      }),
    getDrillDown: (row, filters) => {
      if (row.hasSubareas) {
        return openSubareas('coverage', row);
      }
      const rowFilters = row.id
        ? {areaId: row.id, includeSubareas: false}
        : {category: row.name};
      return [
        'UncoveredRetailers',
        {title: getCoverageName(row), filters: {...filters, ...rowFilters}},
      ];
    },
  },
  'brand-coverage': {
    section: 'market',
    icon: 'tag-multiple-outline',
    tone: 'violet',
    headline: ['coverage', 'surveyCount'],
    chartField: 'coverage',
    columns: ['coverage', 'topShelfShare'],
    initialSort: {field: 'coverage', isDescending: true},
    getCaption: (row, t) => row.isOwnBrand && t('reports.ownBrand'),
    getTone: row => (row.isOwnBrand ? 'primary' : 'muted'),
  },
};
