export const ADD_FUNDS_HREF = '/add-funds?currency=USD';
export const EXCHANGE_TO_USD_HREF = '/exchange?to=USD';

export function getPaymentHref(parseId: string): string {
  return `/pix/pay/${parseId}`;
}

export function getReceiptHref(transactionId: string): string {
  return `/pix/receipt/${transactionId}`;
}
