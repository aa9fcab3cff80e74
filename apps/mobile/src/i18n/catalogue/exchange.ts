export const exchange = {
  title: 'Exchange',
  from: 'You exchange',
  to: 'You get',
  swap: 'Swap currencies',
  prompt: 'Enter either amount to see the rate and the fee.',
  liveRate: 'Live rate, renewed every 30 seconds',
  total: 'Total to pay',
  reviewTitle: 'Exchange money',
  successTitle: 'Exchanged',
  toBalance: 'To your {{currency}} balance',
} as const;
