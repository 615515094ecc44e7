import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {Text} from '../../../components/Text';
import {useThreadQuery} from '../../../hooks/chatQueries';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useTheme} from '../../../themes/useTheme';

/** It does not scroll, so it shrinks where the messages are short of room. */
export function ChatHeader({threadId}: {threadId: string}) {
  const {t} = useTranslation('chat');
  const {isLargeText} = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const coachNames = useThreadQuery(threadId).data?.coachNames ?? [];
  const isCompact = isLargeText || isKeyboardVisible;

  // The title stays mounted in both layouts, because mounting takes the screen reader's focus.
  return (
    <View className="flex-row items-center gap-4 py-2 pl-5 pr-4">
      <View className="flex-1">
        <ScreenTitle variant={isCompact ? 'heading' : 'title'} maxScale={1.4}>
          {t('title')}
        </ScreenTitle>
        {!isCompact && <Text variant="label">{t('subtitle')}</Text>}
      </View>
      {!isCompact && (
        <View className="flex-row">
          {coachNames.map((name, index) => (
            <View key={index} className="-ml-2">
              <Avatar name={name} size={48} hasRing />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
