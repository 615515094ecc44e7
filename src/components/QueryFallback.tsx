import type {UseQueryResult} from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsOnline} from '../hooks/useIsOnline';
import {hasErrorCode} from '../api/errors';
import {getErrorMessage} from '../utils/errorMessages';
import {Button} from './Button';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {SkeletonRows} from './SkeletonRows';

export type QueryStatus = Pick<
  UseQueryResult,
  'data' | 'dataUpdatedAt' | 'error' | 'isError' | 'isFetching'
> & {
  refetch(): Promise<unknown>;
};

interface QueryFallbackProps {
  query: QueryStatus;
  /** For example, "We couldn't load your programme". */
  errorTitle: string;
  skeleton?: ReactNode;
  /** Omits the picture, for one section of a screen that has other content. */
  isSection?: boolean;
}

/** The loading, offline or error state of a query without data. `children` are further actions. */
export function QueryFallback({
  query,
  errorTitle,
  skeleton = <SkeletonRows />,
  isSection = false,
  children,
}: PropsWithChildren<QueryFallbackProps>) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(query.isError ? errorTitle : null);

  if (!isOnline) {
    return (
      <Card>
        <EmptyState
          scene={isSection ? undefined : 'offline'}
          title={t('offline.title')}
          message={t('offline.noSavedCopy')}>
          {children}
        </EmptyState>
      </Card>
    );
  }
  if (!query.isError) {
    return skeleton;
  }
  const message = hasErrorCode(query.error, 'not_found')
    ? getErrorMessage(query.error)
    : t('loadError.message');
  return (
    <Card>
      <EmptyState
        scene={isSection ? undefined : 'error'}
        title={errorTitle}
        message={message}>
        <Button
          label={t('actions.retry')}
          icon={RefreshCw}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
        {children}
      </EmptyState>
    </Card>
  );
}
