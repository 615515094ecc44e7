import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ContentKindTile} from '../../../components/ContentKindTile';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

interface ToolCardProps {
  title: string;
  details: ReactNode;
}

/** `children` are the tool's actions. */
export function ToolCard({
  title,
  details,
  children,
}: PropsWithChildren<ToolCardProps>) {
  const {isExtraLargeText} = useTheme();
  return (
    <Card padding="compact" className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isExtraLargeText && <ContentKindTile kind="tool" title={title} />}
        <View className="flex-1 gap-1">
          <Text variant="bodyStrong">{title}</Text>
          {details}
        </View>
      </View>
      {children}
    </Card>
  );
}
