import {Fragment} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Icon, type IconComponent} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

interface ExplanationCardProps {
  items: {icon: IconComponent; title: string; message: string}[];
}

export function ExplanationCard({items}: ExplanationCardProps) {
  const {isExtraLargeText} = useTheme();
  return (
    <Card className="gap-3">
      {items.map(({icon, title, message}, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <View className="flex-row gap-3">
            {!isExtraLargeText && <Icon icon={icon} color="primary" />}
            <View className="flex-1 gap-0.5">
              <Text variant="button">{title}</Text>
              <Text color="textSecondary">{message}</Text>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
