import { useRef, useState } from 'react';

import { useTranslation } from '@/i18n';
import { useSession } from '@/session';
import { Button, ConfirmSheet } from '@/ui';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmed = useRef(false);

  return (
    <>
      <Button
        label={t('session.signOut')}
        icon="log-out-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        testID="sign-out-sheet"
        visible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('session.signOut')}
        destructive
        onConfirm={() => {
          isConfirmed.current = true;
          setIsConfirming(false);
        }}
        onClose={() => setIsConfirming(false)}
        // Signing out replaces the whole stack, which iOS refuses while a modal is presented.
        onClosed={() => isConfirmed.current && signOut()}
      />
    </>
  );
}
