import { useIsFocused, useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useTranslation } from '@/i18n';

import { BackInterceptor } from './BackInterceptor';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a back button or gesture discards typed input. Replacing the screen never asks. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Result covers a submitted form, and its Done closes both without a question.
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  function askToDiscard(action: NavigationAction) {
    setBlockedAction(action);
    setIsVisible(true);
  }

  return (
    <>
      <BackInterceptor enabled={hasChanges && isFocused} onBack={askToDiscard} />
      <ConfirmSheet
        visible={isVisible}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        destructive
        onConfirm={() => setIsVisible(false)}
        onClose={() => {
          setBlockedAction(null);
          setIsVisible(false);
        }}
        onClosed={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </>
  );
}
