import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useServices} from '../native/services';
import {Text, type TextInstance, type TextProps} from './Text';

/** Longer than a screen transition, at whose end the system sets the focus itself. */
const FOCUS_DELAY_MS = 600;

/** The heading that takes the screen reader's focus when its screen or step opens. */
export function ScreenTitle(props: TextProps) {
  const navigation = useNavigation();
  const {screenReader} = useServices();
  const textRef = useRef<TextInstance>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current && navigation.isFocused()) {
        screenReader.moveFocus(textRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, screenReader]);
  return <Text ref={textRef} role="heading" {...props} />;
}
