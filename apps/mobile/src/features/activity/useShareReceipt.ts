import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { useToast } from '@/ui';

export function useShareReceipt(): (text: string) => void {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const showToast = useToast();

  return (text) => {
    shareService
      .shareText(text)
      .catch(() => showToast({ kind: 'error', message: t('activity.detail.shareFailed') }));
  };
}
