import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { Banner, useAnnouncement } from '@/ui';

import type { VoiceNotice } from './useVoiceInput';

export function VoiceNoticeBanner({ notice }: { notice: VoiceNotice }) {
  const { t } = useTranslation();
  const { systemService } = useServices();
  useAnnouncement(notice.kind === 'denied' ? t('assistant.voice.deniedTitle') : null);

  switch (notice.kind) {
    case 'just_granted':
      return <Banner tone="brand" icon="mic" message={t('assistant.voice.allowed')} />;
    case 'denied':
      return (
        <Banner
          icon="mic-off"
          title={t('assistant.voice.deniedTitle')}
          message={t('assistant.voice.deniedMessage')}
          action={{
            label: t('assistant.voice.openSettings'),
            onPress: () => systemService.openSettings(),
          }}
        />
      );
    case 'failed':
      return (
        <Banner tone="negative" title={t('assistant.voice.failedTitle')} message={notice.reason} />
      );
  }
}
