import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ContentItem} from '../api/content';
import {useAppSelector} from '../store/store';
import {showToast} from '../utils/toast';
import {useContentAccess} from './useContentAccess';
import {useIsOnline} from './useIsOnline';

const ROUTE_NAMES = {
  video: 'SessionDetail',
  article: 'Article',
  audio: 'AudioPlayer',
  tool: 'Tool',
} as const;

export function useOpenContent() {
  const {t} = useTranslation('library');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {hasPremium} = useContentAccess();
  const downloads = useAppSelector(state => state.downloads);

  /** A downloaded tool stays open whatever the entitlement's state. */
  function isLocked(item: ContentItem): boolean {
    return item.premium && !hasPremium && !downloads[item.id];
  }

  /** Skips the entitlement check, for use straight after a purchase. */
  function openUnlockedContent(item: ContentItem): void {
    navigation.navigate(ROUTE_NAMES[item.kind], {contentId: item.id});
  }

  function openContent(item: ContentItem): void {
    // Audio that waited for a connection would start by itself, perhaps much later.
    if (!isOnline && (isLocked(item) || item.kind === 'audio')) {
      showToast(t(`offline.${item.kind}`), 'error');
    } else if (isLocked(item)) {
      navigation.navigate('Paywall', {contentId: item.id});
    } else {
      openUnlockedContent(item);
    }
  }

  return {isLocked, openContent, openUnlockedContent};
}
