import type { Transaction } from '@/api';
import type { IconName, Tone } from '@/ui';

type Appearance = { icon: IconName; tone: Tone };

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
} satisfies Record<Transaction['type'], Appearance>;

export const STATUS_APPEARANCES = {
  completed: { tone: 'positive', icon: 'checkmark-circle' },
  pending: { tone: 'warning', icon: 'time' },
  failed: { tone: 'negative', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'remove-circle' },
} satisfies Record<Transaction['status'], Appearance>;
