import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import {getErrorMessage} from '../utils/errorMessages';
import {Button} from './Button';
import {FieldError} from './FieldError';

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  | 'error'
  | 'hasNextPage'
  | 'isError'
  | 'isFetching'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
> & {fetchNextPage(): void};

/** For a list's `onEndReached`. After a failure, only the button tries again. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}

interface NextPageButtonProps {
  query: PagedQuery;
  label: string;
}

/** The end of a paged list. Renders nothing on the last page and offline. */
export function NextPageButton({query, label}: NextPageButtonProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) {
    return null;
  }
  const hasFailed = query.isFetchNextPageError;
  return (
    <View className="gap-2 py-3">
      <FieldError message={hasFailed ? getErrorMessage(query.error) : null} />
      <Button
        isSmall
        className="self-center"
        variant="outline"
        label={hasFailed ? t('actions.retry') : label}
        isBusy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </View>
  );
}
