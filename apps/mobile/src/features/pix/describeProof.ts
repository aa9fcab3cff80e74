import { format } from 'date-fns/format';

import type { PixReceipt } from '@/api';
import { formatMoney, i18n, parseDate } from '@/i18n';

export const BRAZILIAN_SEPARATORS = { decimal: ',', grouping: '.' };

interface ProofRow {
  label: string;
  value: string;
}

/** What a merchant checks, in Portuguese. */
export function getProofRows({ payee, payerName, txid, transaction }: PixReceipt): ProofRow[] {
  const date = format(parseDate(transaction.createdAt), 'dd/MM/yyyy HH:mm');
  return [
    { label: i18n.t('pix.proof.date'), value: date },
    { label: i18n.t('pix.proof.key'), value: payee.maskedKey },
    { label: i18n.t('pix.proof.institution'), value: payee.institutionName },
    { label: i18n.t('pix.proof.payer'), value: payerName },
    { label: i18n.t('pix.proof.txid'), value: txid },
  ].filter(({ value }) => value !== '');
}

/** The shared text. It leaves out the note and the US dollar figures, which are the payer's own. */
export function formatProof(receipt: PixReceipt): string {
  const amount = formatMoney(receipt.brlMinor, 'BRL', { separators: BRAZILIAN_SEPARATORS });
  const rows = [
    { label: i18n.t('pix.proof.amount'), value: amount },
    { label: i18n.t('pix.proof.payee'), value: receipt.payee.payeeName },
    ...getProofRows(receipt),
    { label: i18n.t('pix.proof.endToEndId'), value: receipt.endToEndId },
  ];
  return [
    i18n.t('pix.proof.title'),
    i18n.t(`pix.proof.statuses.${receipt.transaction.status}`),
    '',
    ...rows.map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
}
