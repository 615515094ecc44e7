import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PlannedSession} from '../../../api/programme';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useProfileQuery} from '../../../hooks/profileQueries';
import {describeProfileFit} from '../suitability';
import {DetailSection} from './DetailSection';

const MAX_REASON_CODE_COUNT = 2;

export function SessionReasons({session}: {session: PlannedSession}) {
  const {t} = useTranslation('programme');
  const {data: profile} = useProfileQuery();
  const reasons = [
    ...session.reasons
      .slice(0, MAX_REASON_CODE_COUNT)
      .map(code => t(`reasons.codes.${code}`)),
    ...(profile ? describeProfileFit(session.content, profile) : []),
  ];
  return (
    <DetailSection title={t('reasons.title')}>
      <View className="gap-1">
        {reasons.map(reason => (
          <View key={reason} className="flex-row gap-2.5">
            <Icon
              alignWith="body"
              icon={Check}
              color="success"
              size={20}
              strokeWidth={2.4}
            />
            <Text className="shrink">{reason}</Text>
          </View>
        ))}
      </View>
    </DetailSection>
  );
}
