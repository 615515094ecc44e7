import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Headphones from 'lucide-react-native/icons/headphones';
import ImageIcon from 'lucide-react-native/icons/image';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import type {EditorFileKind} from '../hooks/useFileUpload';

export const fileIcons = {
  video: Film,
  audio: Headphones,
  pdf: FileText,
  poster: ImageIcon,
  captions: Captions,
};

interface FileCardProps {
  kind: EditorFileKind;
  name: string;
  detail?: string;
  hasError?: boolean;
  /** Replaces the icon. */
  thumbnail?: ReactNode;
  /** A button beside the name, or below it at large text. */
  action?: ReactNode;
}

export function FileCard({
  kind,
  name,
  detail,
  hasError = false,
  thumbnail,
  action,
  children,
}: PropsWithChildren<FileCardProps>) {
  const {isLargeText, isExtraLargeText} = useTheme();
  const icon = (
    <View className="h-12 w-12 items-center justify-center rounded-thumbnail bg-surface">
      <Icon icon={fileIcons[kind]} color={hasError ? 'danger' : 'primary'} />
    </View>
  );
  return (
    <View
      className={`gap-2.5 rounded-field p-3 ${hasError ? 'bg-danger-soft' : 'bg-primary-soft'}`}>
      <View className="flex-row items-center gap-3">
        {!isExtraLargeText && (thumbnail ?? icon)}
        <View className="flex-1">
          <Text variant="bodyStrong">{name}</Text>
          {detail && (
            <Text variant="label" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        {!isLargeText && action}
      </View>
      {children}
      {isLargeText && action}
    </View>
  );
}
