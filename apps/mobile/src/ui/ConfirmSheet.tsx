import { useTranslation } from '@/i18n';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = Omit<SheetProps, 'footer' | 'dismissible'> & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `loading` and `error`; close it on success. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  error?: string;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  loading = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      dismissible={!loading}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            disabled={loading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      {!!error && <Banner tone="negative" message={error} />}
    </Sheet>
  );
}
