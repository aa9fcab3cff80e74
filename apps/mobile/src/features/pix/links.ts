export const ADD_FUNDS_HREF = '/add-funds?currency=USD';
export const EXCHANGE_TO_USD_HREF = '/exchange?to=USD';
