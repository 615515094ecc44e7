import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {SceneName} from '../assets/artwork';
import {useTheme} from '../themes/useTheme';
import {SceneImage} from './SceneImage';
import {Text} from './Text';

interface EmptyStateProps {
  scene?: SceneName;
  title: string;
  message?: string;
}

/** `children` are the buttons that say what to do next. On the gradient, put it in a Card. */
export function EmptyState({
  scene,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const {isLargeText, isExtraLargeText, isLargestText} = useTheme();
  // The picture shrinks as the text grows, to keep the buttons in view.
  const largeTextHeight = isExtraLargeText ? 80 : 130;
  return (
    <View className={`gap-2 px-1 ${isExtraLargeText ? '' : 'py-3'}`}>
      {scene && !isLargestText && (
        <View className="pb-3">
          <SceneImage
            scene={scene}
            height={isLargeText ? largeTextHeight : 180}
          />
        </View>
      )}
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="gap-2 pt-3">{children}</View>}
    </View>
  );
}
