import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MemberDetail} from '../../../api/coach';
import type {ContentItem} from '../../../api/content';
import {Button} from '../../../components/Button';
import {QueryFallback} from '../../../components/QueryFallback';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useSafeVideosQuery} from '../../../hooks/coachQueries';
import {getFirstName} from '../../../utils/text';
import {
  createSearchIndex,
  DEFAULT_FILTERS,
  filterVideos,
} from '../../../utils/videoFilters';
import type {DraftRow} from '../programmeDraft';
import {SafeVideoRow} from './SafeVideoRow';

const PAGE_SIZE = 12;

/** Puts the videos that fit the member's session length first, and sorts each part by title. */
function sortVideos(videos: ContentItem[], sessionMinutes: number) {
  const isTooLong = ({durationSec}: ContentItem) =>
    Number((durationSec ?? 0) > sessionMinutes * 60);
  return [...videos].sort(
    (first, second) =>
      isTooLong(first) - isTooLong(second) ||
      first.title.localeCompare(second.title),
  );
}

interface SafeVideoPickerProps {
  member: MemberDetail;
  /** The row to swap or remove. It is absent when a session is being added. */
  row?: DraftRow;
  plannedVideoIds: string[];
  onSelect(video: ContentItem): void;
  onRemove(row: DraftRow): void;
  onClose(): void;
}

export function SafeVideoPicker({
  member,
  row,
  plannedVideoIds,
  onSelect,
  onRemove,
  onClose,
}: SafeVideoPickerProps) {
  const {t} = useTranslation(['coach', 'common']);
  const {displayName, sessionMinutes, conditions} = member.profile;
  const query = useSafeVideosQuery(member.id);
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const searchIndex = useMemo(
    () => createSearchIndex(sortVideos(query.data ?? [], sessionMinutes)),
    [query.data, sessionMinutes],
  );
  const filters = {...DEFAULT_FILTERS, searchText};
  const {videos} = filterVideos(searchIndex, filters, conditions);
  const title = t('picker.title', {name: getFirstName(displayName)});

  const footer = (
    <>
      {row && (
        <Button
          isSmall
          variant="dangerOutline"
          label={t('picker.remove')}
          onPress={() => onRemove(row)}
        />
      )}
      <Button
        variant="text"
        label={t('common:actions.cancel')}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet isVisible title={title} onClose={onClose} footer={footer}>
      {row && (
        <Text variant="label" color="textSecondary">
          {t('picker.replacing', {title: row.video.title})}
        </Text>
      )}
      <SearchField
        label={t('picker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!query.data && (
        <QueryFallback query={query} errorTitle={t('picker.loadError')} />
      )}
      {query.data && videos.length === 0 && (
        <Text color="textSecondary">{t('picker.noMatch')}</Text>
      )}
      <View role="radiogroup" aria-label={title} className="gap-1">
        {videos.slice(0, visibleCount).map(video => (
          <SafeVideoRow
            key={video.id}
            video={video}
            isSelected={video.id === row?.video.id}
            isPlanned={plannedVideoIds.includes(video.id)}
            hasRaisedFlag={member.flags.some(
              flag => flag.contentId === video.id,
            )}
            onPress={() => onSelect(video)}
          />
        ))}
      </View>
      {videos.length > visibleCount && (
        <Button
          isSmall
          variant="soft"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
