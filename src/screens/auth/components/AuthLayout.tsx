import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {Text} from '../../../components/Text';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** A question and its button, shown below the form. */
  alternative?: {question: string; button: ReactNode};
}

export function AuthLayout({
  title,
  subtitle,
  alternative,
  children,
}: PropsWithChildren<AuthLayoutProps>) {
  return (
    <ScrollScreen background="gradient" header={<NavigationHeader />}>
      <View className="gap-2 px-1 pb-2 pt-3">
        <ScreenTitle variant="display">{title}</ScreenTitle>
        <Text>{subtitle}</Text>
      </View>
      <Card className="gap-4">{children}</Card>
      {alternative && (
        <View className="grow justify-end gap-2 pt-3">
          <Text className="text-center">{alternative.question}</Text>
          {alternative.button}
        </View>
      )}
    </ScrollScreen>
  );
}
