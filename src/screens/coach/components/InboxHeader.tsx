import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useInboxCountsQuery} from '../../../hooks/coachQueries';
import {formatList} from '../../../utils/format';

export function InboxHeader() {
  const {t} = useTranslation('coach');
  const {flagCount = 0, waitingCount = 0} = useInboxCountsQuery().data ?? {};
  const summaries = [
    ...(flagCount ? [t('inbox.flagCount', {count: flagCount})] : []),
    ...(waitingCount ? [t('inbox.waitingCount', {count: waitingCount})] : []),
  ];
  return (
    <ScreenHeader
      title={t('inbox.title')}
      subtitle={formatList(summaries) || undefined}
    />
  );
}
