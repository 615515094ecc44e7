import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {ScreenHeader} from '../../../components/ScreenHeader';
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

  if (isLargeText || isKeyboardVisible) {
    return (
      <Text variant="heading" maxScale={1.4} className="px-5 py-2">
        {t('title')}
      </Text>
    );
  }
  return (
    <View className="px-4 py-1">
      <ScreenHeader
        title={t('title')}
        subtitle={t('subtitle')}
        action={
          <View className="flex-row pl-2">
            {coachNames.map((name, index) => (
              <View key={index} className="-ml-2">
                <Avatar name={name} size={48} hasRing />
              </View>
            ))}
          </View>
        }
      />
    </View>
  );
}
