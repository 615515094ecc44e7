import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Author} from '../../api/community';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {showErrorToast, showToast} from '../../utils/toast';
import {Avatar} from '../Avatar';
import {Button} from '../Button';
import {Card} from '../Card';
import {EmptyState} from '../EmptyState';
import {NavigationHeader} from '../NavigationHeader';
import {QueryFallback} from '../QueryFallback';
import {ScrollScreen} from '../ScrollScreen';
import {SkeletonRows} from '../SkeletonRows';
import {StaleDataBanner} from '../StaleDataBanner';
import {Text} from '../Text';

interface RestrictedMemberListProps {
  /** The group of strings in the community namespace. */
  restriction: 'blocked' | 'suspended';
  query: UseQueryResult<Author[]>;
  /** Lifts the restriction from the member with the given id. */
  liftMutation: UseMutationResult<void, Error, string>;
}

export function RestrictedMemberList({
  restriction,
  query,
  liftMutation,
}: RestrictedMemberListProps) {
  const {t} = useTranslation('community');
  const refreshState = useManualRefresh(query.refetch);
  const members = query.data;
  const actionLabel = t(`${restriction}.action`);

  function liftRestriction({id, name}: Author): void {
    liftMutation.mutate(id, {
      onSuccess: () => showToast(t(`${restriction}.done`, {name})),
      onError: showErrorToast,
    });
  }

  return (
    <ScrollScreen
      header={<NavigationHeader title={t(`${restriction}.title`)} />}
      {...refreshState}>
      <StaleDataBanner query={query} />
      {!members && (
        <QueryFallback
          query={query}
          errorTitle={t(`${restriction}.errorTitle`)}
          skeleton={<SkeletonRows leading="avatar" rowCount={2} />}
        />
      )}
      {members?.length === 0 && (
        <Card>
          <EmptyState
            scene="emptyCommunity"
            title={t(`${restriction}.emptyTitle`)}
            message={t(`${restriction}.emptyMessage`)}
          />
        </Card>
      )}
      {Boolean(members?.length) && (
        <Text color="textSecondary" className="px-1">
          {t(`${restriction}.description`)}
        </Text>
      )}
      {members?.map(member => (
        <Card
          key={member.id}
          padding="compact"
          className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full flex-row items-center gap-3">
            <Avatar name={member.name} />
            <Text variant="bodyStrong" className="shrink">
              {member.name}
            </Text>
          </View>
          <Button
            isSmall
            variant="soft"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${member.name}`}
            isBusy={
              liftMutation.isPending && liftMutation.variables === member.id
            }
            onPress={() => liftRestriction(member)}
          />
        </Card>
      ))}
    </ScrollScreen>
  );
}
