import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../../../api/content';
import type {CareState, PlannedSession} from '../../../api/programme';
import {ContentImage} from '../../../components/ContentImage';
import {DoctorFirstNotice} from '../../../components/DoctorFirstNotice';
import {IconButton} from '../../../components/IconButton';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {SessionStatusBadge} from '../../../components/SessionStatusBadge';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {FeelingCheck} from './FeelingCheck';
import {SessionActions} from './SessionActions';
import {SessionFacts} from '../../../components/SessionFacts';
import {SessionReasons} from './SessionReasons';
import {SkipButton} from './SkipButton';
import {SuitabilityWarning} from './SuitabilityWarning';

interface SessionDetailProps {
  content: ContentItem;
  /** The row of the current week that plans `content`, if there is one. */
  session?: PlannedSession;
  care?: CareState;
}

export function SessionDetail({content, session, care}: SessionDetailProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editableSession = session?.status === 'done' ? undefined : session;
  return (
    <ScrollScreen
      background="surface"
      footer={
        <SessionActions content={content} session={session} care={care} />
      }>
      <View>
        <ContentImage
          item={content}
          className="aspect-video w-full rounded-card"
        />
        <View className="absolute left-2 top-2">
          <IconButton
            icon={ArrowLeft}
            accessibilityLabel={t('actions.back')}
            onPress={navigation.goBack}
          />
        </View>
      </View>
      <View className="gap-1.5 px-1">
        {session && session.status !== 'planned' && (
          <SessionStatusBadge status={session.status} />
        )}
        <ScreenTitle variant="title">{content.title}</ScreenTitle>
      </View>
      <OfflineBanner message={t('offline.streaming')} />
      {care && <DoctorFirstNotice care={care} />}
      <SuitabilityWarning content={content} care={care} />
      <SessionFacts content={content} />
      {session && <SessionReasons session={session} />}
      <FeelingCheck
        contentId={content.id}
        plannedSessionId={editableSession?.id}
      />
      {editableSession && <SkipButton session={editableSession} />}
    </ScrollScreen>
  );
}
