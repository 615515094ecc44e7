import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AnnouncedNotice} from '../../../components/billing/AnnouncedNotice';
import {Button} from '../../../components/Button';
import type {QueryStatus} from '../../../components/QueryFallback';
import {Skeleton} from '../../../components/Skeleton';

export function PlansFallback({query}: {query: QueryStatus}) {
  const {t} = useTranslation(['billing', 'common']);
  if (!query.isError) {
    return (
      <Skeleton label={t('paywall.loadingPlans')}>
        <View className="h-[70px] rounded-row bg-border" />
        <View className="h-[70px] rounded-row bg-border" />
        <View className="mt-11 h-14 rounded-hero bg-border" />
      </Skeleton>
    );
  }
  return (
    <>
      <AnnouncedNotice
        tone="warning"
        title={t('paywall.unavailableTitle')}
        message={t('paywall.unavailableMessage')}
      />
      <Button
        icon={RefreshCw}
        label={t('common:actions.retry')}
        onPress={query.refetch}
      />
    </>
  );
}
