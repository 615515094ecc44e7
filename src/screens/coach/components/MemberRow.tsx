import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import type {MemberSummary} from '../../../api/coach';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../utils/format';
import {calculateAge} from '../formatting';
import {PersonRow} from './PersonRow';

export function MemberRow({member}: {member: MemberSummary}) {
  const {t} = useTranslation(['coach', 'common']);
  const navigation = useNavigation();
  return (
    <PersonRow
      name={member.displayName}
      badge={
        member.hasOpenFlag
          ? {label: t('members.flagged'), icon: Flag, tone: 'danger'}
          : undefined
      }
      onPress={() => navigation.navigate('CoachMember', {memberId: member.id})}>
      <Text variant="label">
        {joinDetails(
          t('members.age', {age: calculateAge(member.birthYear)}),
          t(`common:levels.${member.level}`),
        )}
      </Text>
      <Text variant="label" color="textSecondary">
        {member.email}
      </Text>
    </PersonRow>
  );
}
