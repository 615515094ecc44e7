import Upload from 'lucide-react-native/icons/upload';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import type {FileUpload} from '../hooks/useFileUpload';
import {fileIcons} from './FileCard';

export function ChooseFileButton({upload}: {upload: FileUpload}) {
  const {t} = useTranslation('editor', {keyPrefix: 'files'});
  const {isExtraLargeText} = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => upload.chooseFile()}
      className="flex-row items-center gap-3 rounded-field border-[1.5px] border-dashed border-primary p-3 active:bg-primary-soft">
      {!isExtraLargeText && (
        <View className="h-12 w-12 items-center justify-center rounded-thumbnail bg-primary-soft">
          <Icon icon={fileIcons[upload.kind]} color="primary" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="button" color="primary">
          {t(`choose.${upload.kind}`)}
        </Text>
        <Text variant="label" color="textSecondary">
          {t(`hint.${upload.kind}`)}
        </Text>
      </View>
      <Icon icon={Upload} color="primary" size={22} />
    </Pressable>
  );
}
