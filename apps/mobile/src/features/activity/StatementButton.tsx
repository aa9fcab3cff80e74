import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { useTranslation } from '@/i18n';
import { ConfirmSheet, IconButton, type IconButtonProps } from '@/ui';

import { useShareStatement, type TransactionFilters } from './queries';

type StatementButtonProps = Pick<IconButtonProps, 'variant'> & {
  filters: TransactionFilters;
  message: string;
};

export function StatementButton({ filters, message, variant }: StatementButtonProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const shareStatement = useShareStatement();
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <IconButton
        icon="download-outline"
        variant={variant}
        accessibilityLabel={t('activity.statement.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('activity.statement.title')}
        message={message}
        confirmLabel={t('activity.statement.action')}
        loading={shareStatement.isPending}
        error={shareStatement.error ? getErrorMessage(shareStatement.error) : undefined}
        onConfirm={() => shareStatement.mutate(filters, { onSuccess: closeSheet })}
        onClose={closeSheet}
        onClosed={shareStatement.reset}
      />
    </>
  );
}
