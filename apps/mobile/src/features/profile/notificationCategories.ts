import type { Notification } from '@/api';
import type { IconName, Tone } from '@/ui';

export const CATEGORY_TILES: Record<Notification['category'], { icon: IconName; tone: Tone }> = {
  payments: { icon: 'swap-vertical-outline', tone: 'blue' },
  requests: { icon: 'arrow-down', tone: 'positive' },
  tabs: { icon: 'people-outline', tone: 'pink' },
  recurring: { icon: 'repeat', tone: 'warning' },
  savings: { icon: 'leaf-outline', tone: 'brand' },
  contacts: { icon: 'person-add-outline', tone: 'violet' },
  account: { icon: 'shield-checkmark-outline', tone: 'neutral' },
};
