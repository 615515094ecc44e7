import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PlannedSession} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ContentImage} from '../../../components/ContentImage';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatSessionDetails} from '../../../utils/programme';

/** Start opens the session's detail, so that its warnings and equipment come before the video. */
export function HeroCard({session}: {session: PlannedSession}) {
  const {t} = useTranslation('home');
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const {id, order, content} = session;
  return (
    <Card padding="none">
      <ContentImage
        item={content}
        className="aspect-video w-full rounded-t-card"
      />
      <View
        className={`gap-3 p-4 pt-3 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <View className={isLargeText ? 'gap-1' : 'flex-1 gap-0.5'}>
          <Text variant="label" weight="medium" color="primary">
            {t('hero.upNext', {order})}
          </Text>
          <Text variant="subheading">{content.title}</Text>
          <Text variant="label" color="textSecondary">
            {formatSessionDetails(content)}
          </Text>
        </View>
        <Button
          label={t('hero.start')}
          accessibilityLabel={t('hero.startLabel', {title: content.title})}
          icon={Play}
          isIconFilled
          onPress={() =>
            navigation.navigate('SessionDetail', {
              contentId: content.id,
              plannedSessionId: id,
            })
          }
        />
      </View>
    </Card>
  );
}
