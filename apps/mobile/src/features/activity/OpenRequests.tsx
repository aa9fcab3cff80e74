import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { Button, Group, Section } from '@/ui';

import type { useOpenRequests } from './queries';
import { RequestRow } from './RequestRow';

const COLLAPSED_ROW_COUNT = 3;

export function OpenRequests({ query }: { query: ReturnType<typeof useOpenRequests> }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const requests = query.data ?? [];
  const isCollapsed = !isExpanded && requests.length > COLLAPSED_ROW_COUNT;

  if (requests.length === 0) return null;
  return (
    <Section
      title={t('activity.requests.title')}
      size="small"
      action={
        isCollapsed
          ? { label: t('activity.requests.showAll'), onPress: () => setIsExpanded(true) }
          : undefined
      }
    >
      <Group>
        {(isCollapsed ? requests.slice(0, COLLAPSED_ROW_COUNT) : requests).map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </Group>
      {isExpanded && query.hasNextPage && (
        <Button
          label={t('activity.requests.showMore')}
          variant="secondary"
          size="compact"
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
