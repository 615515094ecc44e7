import {useNavigation} from '@react-navigation/native';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MemberFlag} from '../../../api/coach';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Icon} from '../../../components/Icon';
import {NextPageButton} from '../../../components/NextPageButton';
import {Text} from '../../../components/Text';
import {FlagDetails} from './FlagDetails';
import {PersonRow} from './PersonRow';

interface OpenFlagListProps {
  query: UseInfiniteQueryResult<MemberFlag[]>;
}

export function OpenFlagList({query}: OpenFlagListProps) {
  const {t} = useTranslation('coach');
  const navigation = useNavigation();
  if (!query.data?.length) {
    return null;
  }
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2 px-1">
        <Icon icon={TriangleAlert} color="danger" />
        <Text variant="subheading" role="heading">
          {t('inbox.flags')}
        </Text>
      </View>
      <Card padding="none" outlineColor="danger" className="overflow-hidden">
        {query.data.map((flag, index) => (
          <Fragment key={flag.id}>
            {index > 0 && <Divider className="mx-3" />}
            <PersonRow
              name={flag.memberName}
              badge={{
                label:
                  flag.kind === 'unwell'
                    ? t('flag.unwell')
                    : t('rating.pain', {pain: flag.pain}),
                icon: Flag,
                tone: 'danger',
              }}
              onPress={() =>
                navigation.navigate('CoachMember', {memberId: flag.memberId})
              }>
              <FlagDetails flag={flag} />
            </PersonRow>
          </Fragment>
        ))}
        <NextPageButton query={query} label={t('inbox.showMoreFlags')} />
      </Card>
    </View>
  );
}
