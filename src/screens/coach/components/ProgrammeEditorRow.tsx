import Repeat2 from 'lucide-react-native/icons/repeat-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SessionStatusBadge} from '../../../components/SessionStatusBadge';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {type DraftRow, isEditable} from '../programmeDraft';
import {SessionDetails} from './SessionDetails';

interface ProgrammeEditorRowProps {
  row: DraftRow;
  number: number;
  onSwap(): void;
}

export function ProgrammeEditorRow({
  row,
  number,
  onSwap,
}: ProgrammeEditorRowProps) {
  const {t} = useTranslation('coach');
  const {isLargeText} = useTheme();
  return (
    <View
      className={
        isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-3'
      }>
      {!isLargeText && (
        <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-muted">
          <Text variant="label" weight="semibold">
            {number}
          </Text>
        </View>
      )}
      <View accessible className={isLargeText ? 'w-full' : 'flex-1'}>
        <Text variant="bodyStrong">{row.video.title}</Text>
        <SessionDetails row={row} />
      </View>
      <View className="max-w-full">
        {row.session && !isEditable(row) ? (
          <SessionStatusBadge status={row.session.status} />
        ) : (
          <Button
            isSmall
            variant="soft"
            icon={Repeat2}
            label={t('programme.swap')}
            accessibilityLabel={t('programme.swapLabel', {
              title: row.video.title,
            })}
            onPress={onSwap}
          />
        )}
      </View>
    </View>
  );
}
