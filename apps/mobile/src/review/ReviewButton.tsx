import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button, Text, type ButtonProps } from '@/ui';

type ReviewButtonProps = Pick<ButtonProps, 'onPress' | 'disabled' | 'loading'> & { label?: string };

/** The button that opens Review. While money is locked it is disabled, below the reason. */
export function ReviewButton({ label, disabled, ...props }: ReviewButtonProps) {
  const { t } = useTranslation();
  const lock = useMoneyLock();

  return (
    <>
      {lock && (
        <Text variant="footnote" color="textSecondary" align="center">
          {lock.title}
        </Text>
      )}
      <Button {...props} label={label ?? t('common.review')} disabled={disabled || lock !== null} />
    </>
  );
}
