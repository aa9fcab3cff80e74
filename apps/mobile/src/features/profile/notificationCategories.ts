import type { Notification } from '@/api';
import type { IconName, Tone } from '@/ui';

export const CATEGORY_TILES: Record<Notification['category'], { icon: IconName; tone: Tone }> = {
  payments: { icon: 'swap-vertical-outline', tone: 'brand' },
  requests: { icon: 'hand-left-outline', tone: 'blue' },
  tabs: { icon: 'receipt-outline', tone: 'violet' },
  recurring: { icon: 'repeat-outline', tone: 'teal' },
  savings: { icon: 'trending-up-outline', tone: 'positive' },
  contacts: { icon: 'people-outline', tone: 'pink' },
  account: { icon: 'shield-checkmark-outline', tone: 'neutral' },
};
