import { useLocalSearchParams } from 'expo-router';

import { OfflineBanner, QueryState } from '@/api';
import { useTranslation } from '@/i18n';
import { Screen } from '@/ui';

import { IncomingRequestScreen } from './IncomingRequestScreen';
import { OutgoingRequestScreen } from './OutgoingRequestScreen';
import { useMoneyRequest } from './queries';
import { RequestDetails } from './RequestDetails';

export function RequestScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMoneyRequest(id);
  const request = query.data;

  if (request?.status !== 'open') {
    return (
      <Screen title={t('requests.title')}>
        <QueryState query={query}>{(closed) => <RequestDetails request={closed} />}</QueryState>
      </Screen>
    );
  }
  const OpenRequestScreen =
    request.direction === 'incoming' ? IncomingRequestScreen : OutgoingRequestScreen;
  return (
    <OpenRequestScreen request={request}>
      <OfflineBanner query={query} />
      <RequestDetails request={request} />
    </OpenRequestScreen>
  );
}
