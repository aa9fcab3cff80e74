import { formatIsoDate } from '@/i18n';

export type ListItem<Row> =
  | { type: 'day'; key: string; isoDate: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

/**
 * Flattens sorted rows into list items. With `getTimestamp`, each day in the device's time zone
 * gets a header and its own card.
 */
export function buildListItems<Row extends { id: string }>(
  rows: Row[],
  getTimestamp?: (row: Row) => string,
): ListItem<Row>[] {
  const isoDates = rows.map((row) => (getTimestamp ? formatIsoDate(getTimestamp(row)) : null));

  return rows.flatMap((row, index): ListItem<Row>[] => {
    const isoDate = isoDates[index];
    const isFirst = isoDate !== isoDates[index - 1];
    const isLast = isoDate !== isoDates[index + 1];
    const item = { type: 'row', key: row.id, row, isFirst, isLast } as const;
    return isFirst && isoDate ? [{ type: 'day', key: isoDate, isoDate }, item] : [item];
  });
}
