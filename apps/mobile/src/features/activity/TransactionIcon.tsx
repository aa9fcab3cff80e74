import type { Transaction } from '@/api';
import { Avatar, IconTile } from '@/ui';

import { TRANSACTION_TILES } from './appearances';

export function TransactionIcon({
  transaction,
  size,
}: {
  transaction: Transaction;
  size?: number;
}) {
  const { type, title } = transaction;

  if (type === 'send' || type === 'receive') return <Avatar name={title} size={size} />;
  return <IconTile {...TRANSACTION_TILES[type]} size={size} />;
}
