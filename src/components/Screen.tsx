import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GradientBackground} from './GradientBackground';

const MIN_TOP_INSET = 12;

export interface ScreenProps {
  background?: 'gradient' | 'background' | 'surface';
}

/** A screen's background, safe area and keyboard avoidance. Use it directly around a list. */
export function Screen({
  background = 'background',
  children,
}: PropsWithChildren<ScreenProps>) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'}`}>
      {background === 'gradient' && <GradientBackground />}
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          paddingTop: Math.max(top, MIN_TOP_INSET),
          paddingLeft: left,
          paddingRight: right,
        }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
