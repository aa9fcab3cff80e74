import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { useTranslation } from '@/i18n';
import { ConfirmSheet, IconButton } from '@/ui';

import { useClearMessages } from './queries';

/** Stays mounted while hidden, so that its sheet can finish closing. */
export function NewConversationButton({
  visible,
  disabled,
}: {
  visible: boolean;
  disabled: boolean;
}) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearMessages = useClearMessages();

  return (
    <>
      {visible && (
        <IconButton
          icon="create-outline"
          variant="card"
          accessibilityLabel={t('assistant.newConversation.action')}
          disabled={disabled}
          onPress={() => {
            clearMessages.reset();
            setIsConfirming(true);
          }}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('assistant.newConversation.title')}
        message={t('assistant.newConversation.message')}
        confirmLabel={t('assistant.newConversation.confirm')}
        loading={clearMessages.isPending}
        error={clearMessages.error ? getErrorMessage(clearMessages.error) : undefined}
        onConfirm={() => clearMessages.mutate({}, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
