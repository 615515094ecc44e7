import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';

interface NoVideosStateProps {
  /** The number of videos that clearing the filters would show. */
  unfilteredCount: number;
  onClearFilters(): void;
}

export function NoVideosState({
  unfilteredCount,
  onClearFilters,
}: NoVideosStateProps) {
  const {t} = useTranslation('library');
  return unfilteredCount === 0 ? (
    <EmptyState
      scene="emptySearch"
      title={t('noVideos.title')}
      message={t('noVideos.message')}
    />
  ) : (
    <EmptyState
      scene="emptySearch"
      title={t('noMatch.title')}
      message={t('noMatch.message', {count: unfilteredCount})}>
      <Button
        label={t('filters.clear')}
        onPress={onClearFilters}
        className="mx-6"
      />
    </EmptyState>
  );
}
