import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

it('queues the message, with its amounts in words', () => {
  renderHook(() => useAnnouncement('Sent R$25.00'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Sent 25.00 Brazilian reais',
    { queue: true },
  );
});
