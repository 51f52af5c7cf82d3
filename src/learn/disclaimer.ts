/** The four "Before use" points. */
export const DISCLAIMER = [
  {
    id: 'history',
    title: 'The past promises nothing',
    body: 'Results are historical. A rule tuned to fit them may be overfit and fail next month.',
  },
  {
    id: 'costs',
    title: 'Costs are left out',
    body: 'No fees, no slippage, and the same size for every trade, with no compounding.',
  },
  {
    id: 'responsibility',
    title: 'Your decisions are your own',
    body: 'This is a learning tool. What you invest in is your responsibility.',
  },
  {
    id: 'privacy',
    title: 'No orders, no exchange account',
    body: 'Public prices are downloaded and used on this device. Your rules never leave it unless you share them.',
  },
] as const;

/** What every result says of itself, on screen and in exports. */
export const RESULT_DISCLAIMER = 'This result is historical and guarantees nothing. Fees and slippage are left out.';
