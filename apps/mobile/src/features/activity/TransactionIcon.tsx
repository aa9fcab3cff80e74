import type { Transaction } from '@/api';
import { Avatar, IconTile, type IconName, type Tone } from '@/ui';

export const TRANSACTION_TILES = {
  send: { icon: 'arrow-up', tone: 'blue' },
  receive: { icon: 'arrow-down', tone: 'positive' },
  deposit: { icon: 'add', tone: 'positive' },
  withdrawal: { icon: 'card-outline', tone: 'neutral' },
  exchange: { icon: 'swap-horizontal', tone: 'violet' },
  pix: { icon: 'qr-code-outline', tone: 'teal' },
  savings_in: { icon: 'leaf-outline', tone: 'brand' },
  savings_out: { icon: 'leaf-outline', tone: 'brand' },
  interest: { icon: 'trending-up', tone: 'brand' },
  refund: { icon: 'return-down-back', tone: 'positive' },
} satisfies Record<Transaction['type'], { icon: IconName; tone: Tone }>;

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
