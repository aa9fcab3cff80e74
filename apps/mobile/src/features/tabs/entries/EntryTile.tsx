import type { EntrySnapshot } from '@/api';
import { IconTile } from '@/ui';

import { TopicTile } from '../TopicTile';

const REPAYMENT_ICONS = { payment: 'checkmark-done', cash: 'cash-outline' } as const;

export function EntryTile({ entry, size }: { entry: EntrySnapshot; size?: number }) {
  return entry.kind === 'expense' ? (
    <TopicTile text={entry.description} fallbackIcon="receipt-outline" size={size} />
  ) : (
    <IconTile icon={REPAYMENT_ICONS[entry.kind]} tone="positive" size={size} />
  );
}
