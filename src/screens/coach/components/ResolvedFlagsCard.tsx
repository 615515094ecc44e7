import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MemberFlag} from '../../../api/coach';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Text} from '../../../components/Text';
import {formatFlagTitle} from '../formatting';
import {FlagDetails} from './FlagDetails';

export function ResolvedFlagsCard({flags}: {flags: MemberFlag[]}) {
  const {t} = useTranslation('coach');
  if (flags.length === 0) {
    return null;
  }
  return (
    <Card className="gap-3">
      <Text variant="subheading" role="heading">
        {t('member.earlierFlags')}
      </Text>
      {flags.map((flag, index) => (
        <View key={flag.id} className="gap-0.5">
          {index > 0 && <Divider className="mb-3" />}
          <Text variant="bodyStrong">{formatFlagTitle(flag)}</Text>
          <FlagDetails flag={flag} />
          <View className="mt-2 rounded-thumbnail bg-surface-muted px-3 py-2">
            <Text variant="caption" weight="medium" color="textSecondary">
              {t('flag.resolvedBy', {
                name: flag.resolvedByName ?? t('flag.formerCoach'),
              })}
            </Text>
            {flag.resolutionNote ? (
              <Text variant="label">{flag.resolutionNote}</Text>
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}
