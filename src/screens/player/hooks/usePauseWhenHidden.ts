import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Pauses when the app leaves the foreground or another screen covers the player. */
export function usePauseWhenHidden(
  setIsPaused: (isPaused: boolean) => void,
): void {
  const navigation = useNavigation();
  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () =>
      setIsPaused(true),
    );
    const subscription = AppState.addEventListener(
      'change',
      status => status !== 'active' && setIsPaused(true),
    );
    return () => {
      removeBlurListener();
      subscription.remove();
    };
  }, [navigation, setIsPaused]);
}
