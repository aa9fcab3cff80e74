import { openBrowserAsync } from 'expo-web-browser';

import { useConnectivity } from '@/api';
import { useTranslation } from '@/i18n';
import { Group, Icon, IconTile, ListRow, useTheme, useToast } from '@/ui';

export function TermsLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const isOnline = useConnectivity() === 'online';

  function openTerms() {
    openBrowserAsync(url, { toolbarColor: colors.canvas, controlsColor: colors.brandText }).catch(
      () => showToast({ kind: 'error', message: t('savings.terms.openFailed') }),
    );
  }

  return (
    <Group>
      <ListRow
        title={t('savings.terms.read')}
        leading={<IconTile icon="document-text-outline" />}
        trailing={<Icon name="open-outline" size={18} color="textMuted" />}
        disabled={!isOnline}
        onPress={openTerms}
      />
    </Group>
  );
}
