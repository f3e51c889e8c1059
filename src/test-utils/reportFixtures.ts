import type { RevenueReport, RevenueTotals, SlotTotals } from '../api';

export const PREVIOUS_PERIOD = { from: '2026-12-01', to: '2026-12-11' };

export const REVENUE_TOTALS: RevenueTotals = {
  total: '1080.00',
  collected: '1200.00',
  refunded: '120.00',
  paymentCount: 4,
  refundCount: 1,
};

export const REVENUE_REPORT: RevenueReport = {
  ...REVENUE_TOTALS,
  tax: '51.43',
  series: [
    { date: '2027-01-01', total: '1200.00' },
    { date: '2027-01-02', total: '-120.00' },
  ],
  byMethod: [
    { method: 'card', total: '1080.00' },
    { method: 'cash', total: '0.00' },
  ],
  byPlan: [{ planId: null, planName: null, total: '1080.00' }],
  sold: '1500.00',
  saleCount: 4,
  discounts: '0.00',
  cancellationCredits: '0.00',
  outstanding: '420.00',
  debtorCount: 2,
  previousPeriod: PREVIOUS_PERIOD,
  previous: { ...REVENUE_TOTALS, total: '1000.00' },
};

export const SLOT_TOTALS: SlotTotals = {
  slotCount: 2,
  capacity: 20,
  bookedCount: 15,
  attendedCount: 12,
  noShowCount: 3,
  fillPercentage: 75,
};
