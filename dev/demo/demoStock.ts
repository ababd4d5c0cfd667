import type { StockCategory } from '../../src/types/api';

type StockRow = [
  category: StockCategory,
  model: string,
  direct: number,
  distributor: number,
  publicCount: number,
];

const STOCK_ROWS: StockRow[] = [
  ['machine', 'PM-22', 12, 18, 6],
  ['machine', 'PM-37', 9, 14, 5],
  ['machine', 'PM-55', 7, 11, 4],
  ['machine', 'PM-75', 4, 9, 0],
  ['machine', 'PM-110', 0, 3, 2],
  ['machine', 'FS-37', 8, 7, 6],
  ['machine', 'FS-55', 5, 6, 3],
  ['machine', 'FS-75', 3, 4, 1],
  ['tank', 'AT-600', 14, 22, 8],
  ['tank', 'AT-1000', 9, 15, 4],
  ['tank', 'AT-2000', 3, 5, 0],
  ['dryer', 'RD-38 refrigerated', 11, 16, 5],
  ['dryer', 'RD-135 refrigerated', 4, 7, 2],
  ['dryer', 'DD-110 desiccant', 0, 0, 0],
  ['filter', 'LF-65 pre-filter', 64, 120, 35],
  ['filter', 'LF-65 fine', 58, 96, 30],
  ['filter', 'LF-135 activated carbon', 12, 24, 6],
  ['drain', 'ED-16 timed', 45, 80, 22],
  ['drain', 'ED-30 zero-loss', 18, 26, 9],
];

export const DEMO_STOCK = STOCK_ROWS.map(([category, model, direct, distributor, publicCount]) => ({
  category,
  model,
  direct,
  distributor,
  public: publicCount,
}));
