import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { spellOutAmounts } from '@/i18n';

/** Has the screen reader speak `message`. Unqueued, VoiceOver would drop it on a screen change. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(spellOutAmounts(message), { queue: true });
}

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
