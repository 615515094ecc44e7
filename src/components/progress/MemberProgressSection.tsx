import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useProgressQuery} from '../../hooks/progressQueries';
import {QueryFallback} from '../QueryFallback';
import {ProgressCards} from './ProgressCards';
import {ProgressSkeleton} from './ProgressSkeleton';
import {SummaryCard} from './SummaryCard';

/** A member's charts, check results and latest sessions, for a coach. */
export function MemberProgressSection({memberId}: {memberId: string}) {
  const {t} = useTranslation('progress', {keyPrefix: 'coach'});
  const query = useProgressQuery(memberId);
  return (
    <View className="gap-3">
      {query.data ? (
        <ProgressCards
          progress={query.data}
          memberId={memberId}
          emptyState={
            <SummaryCard title={t('emptyTitle')} summary={t('emptyMessage')} />
          }
        />
      ) : (
        <QueryFallback
          isSection
          query={query}
          errorTitle={t('errorTitle')}
          skeleton={<ProgressSkeleton />}
        />
      )}
    </View>
  );
}
