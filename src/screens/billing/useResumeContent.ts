import {useNavigation} from '@react-navigation/native';
import type {ContentItem} from '../../api/content';
import {useProfileQuery} from '../../hooks/profileQueries';
import {useProgrammeQuery} from '../../hooks/programmeQueries';
import {useOpenContent} from '../../hooks/useOpenContent';
import {getConflictingConditions} from '../../utils/content';

/** Returns a function that closes the Paywall and opens `item`, the content that led to it. */
export function useResumeContent(item: ContentItem | undefined): () => void {
  const navigation = useNavigation();
  const {openUnlockedContent} = useOpenContent();
  const conditions = useProfileQuery().data?.conditions;
  const care = useProgrammeQuery().data?.care;

  /** A purchase must not skip SessionDetail's health warnings, even before their data has loaded. */
  function needsWarning(video: ContentItem): boolean {
    return (
      !conditions ||
      !care ||
      care.doctorFirstReason !== null ||
      getConflictingConditions(video, conditions).length > 0
    );
  }

  return () => {
    navigation.goBack();
    if (item?.kind === 'video' && !needsWarning(item)) {
      navigation.navigate('Player', {contentId: item.id});
    } else if (item) {
      openUnlockedContent(item);
    }
  };
}
