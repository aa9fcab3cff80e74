export const currencies = {
  USD: { name: 'US dollar', plural: 'US dollars' },
  EUR: { name: 'Euro', plural: 'euros' },
  GBP: { name: 'British pound', plural: 'British pounds' },
  BRL: { name: 'Brazilian real', plural: 'Brazilian reais' },
  MXN: { name: 'Mexican peso', plural: 'Mexican pesos' },
  CAD: { name: 'Canadian dollar', plural: 'Canadian dollars' },
  AUD: { name: 'Australian dollar', plural: 'Australian dollars' },
  CHF: { name: 'Swiss franc', plural: 'Swiss francs' },
  JPY: { name: 'Japanese yen', plural: 'Japanese yen' },
} as const;
