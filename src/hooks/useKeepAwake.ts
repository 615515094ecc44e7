import {useEffect} from 'react';
import {useServices} from '../native/services';

/** Keeps the screen on while `isActive` is true and the calling component is mounted. */
export function useKeepAwake(isActive: boolean): void {
  const {keepAwake} = useServices();
  useEffect(() => {
    if (isActive) {
      keepAwake.activate();
      return () => {
        keepAwake.deactivate();
      };
    }
  }, [isActive, keepAwake]);
}
