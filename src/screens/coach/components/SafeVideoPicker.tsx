import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MemberDetail} from '../../../api/coach';
import type {ContentItem} from '../../../api/content';
import {Button} from '../../../components/Button';
import {NextPageButton} from '../../../components/NextPageButton';
import {QueryFallback} from '../../../components/QueryFallback';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {StaleDataBanner} from '../../../components/StaleDataBanner';
import {Text} from '../../../components/Text';
import {useSafeVideosQuery} from '../../../hooks/coachQueries';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {getFirstName} from '../../../utils/text';
import type {DraftRow} from '../programmeDraft';
import {SafeVideoRow} from './SafeVideoRow';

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
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useSafeVideosQuery(member.id, search);
  const videos = query.data;
  const title = t('picker.title', {
    name: getFirstName(member.profile.displayName),
  });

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
      <StaleDataBanner query={query} offlineMessage={t('offline')} />
      {!videos && (
        <QueryFallback
          isSection
          query={query}
          errorTitle={t('picker.loadError')}
        />
      )}
      {videos?.length === 0 && (
        <Text color="textSecondary">{t('picker.noMatch')}</Text>
      )}
      <View role="radiogroup" aria-label={title} className="gap-1">
        {videos?.map(video => (
          <SafeVideoRow
            key={video.id}
            video={video}
            isSelected={video.id === row?.video.id}
            isPlanned={plannedVideoIds.includes(video.id)}
            onPress={() => onSelect(video)}
          />
        ))}
      </View>
      <NextPageButton query={query} label={t('showMore')} />
    </Sheet>
  );
}
