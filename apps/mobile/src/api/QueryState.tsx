import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { EmptyView, ErrorView, SkeletonList } from '@/ui';

import { useConnectivity } from './connectivity';
import { toApiError } from './errors';
import { OfflineBanner } from './OfflineBanner';

export interface QueryStateProps<TData> {
  query: Pick<
    UseQueryResult<TData, unknown>,
    'data' | 'dataUpdatedAt' | 'error' | 'isRefetchError'
  > & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Omit it where only the states without data are needed, as in a list's empty component. */
  children?: (data: TData) => ReactNode;
}

/** Renders a query's loading, error, not-found and offline states, and `children` with its data. */
export function QueryState<TData>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryStateProps<TData>) {
  const { t } = useTranslation();
  const connectivity = useConnectivity();
  const error = query.error ? toApiError(query.error) : null;

  if (error?.code === 'not_found') {
    return (
      <EmptyView
        icon="search-outline"
        tone="neutral"
        title={t('api.notFoundTitle')}
        message={t('api.notFoundMessage')}
      />
    );
  }
  if (query.data !== undefined) {
    return (
      <>
        <OfflineBanner query={query} />
        {children?.(query.data)}
      </>
    );
  }
  if (connectivity !== 'online') {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="warning"
        title={t(`api.${connectivity}`)}
        message={t('api.notCached')}
      />
    );
  }
  if (error) return <ErrorView message={error.message} onRetry={() => query.refetch()} />;
  return skeleton;
}
