import { IconTile, type IconName, type Tone } from '@/ui';

const TOPICS: { pattern: RegExp; icon: IconName; tone: Tone }[] = [
  { pattern: /\b(taxi|uber|cab|car|fuel|parking|toll)s?\b/i, icon: 'car-outline', tone: 'blue' },
  { pattern: /\b(train|bus|metro|ferry)\b/i, icon: 'train-outline', tone: 'blue' },
  { pattern: /\b(flight|trip|holiday|vacation)s?\b/i, icon: 'airplane-outline', tone: 'blue' },
  {
    pattern: /\b(dinner|lunch|breakfast|brunch|pizza|sushi|food|restaurant)s?\b/i,
    icon: 'restaurant-outline',
    tone: 'warning',
  },
  { pattern: /\b(drink|beer|wine|bar|cocktail)s?\b/i, icon: 'wine-outline', tone: 'pink' },
  { pattern: /\b(coffee|cafe|tea)s?\b/i, icon: 'cafe-outline', tone: 'warning' },
  { pattern: /\b(groceries|supermarket|market)\b/i, icon: 'cart-outline', tone: 'teal' },
  {
    pattern: /\b(rent|flat|apartment|home|house|hotel|hostel|cleaning)\b/i,
    icon: 'home-outline',
    tone: 'violet',
  },
  { pattern: /\b(electricity|gas|water|internet|wifi)\b/i, icon: 'flash-outline', tone: 'teal' },
  { pattern: /\b(ticket|concert|cinema|museum|tour)s?\b/i, icon: 'ticket-outline', tone: 'pink' },
];

interface TopicTileProps {
  /** A tab's name or an expense's description. */
  text: string;
  fallbackIcon: IconName;
  size?: number;
}

/** A tile whose icon suits the text, so that a long list can be scanned. */
export function TopicTile({ text, fallbackIcon, size }: TopicTileProps) {
  const topic = TOPICS.find(({ pattern }) => pattern.test(text));

  return <IconTile icon={topic?.icon ?? fallbackIcon} tone={topic?.tone ?? 'brand'} size={size} />;
}
