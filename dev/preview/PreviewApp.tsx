import {useEffect, useState} from 'react';
import {App} from '../../src/App';
import {navigationRef} from '../../src/navigation/navigators';
import {
  type Preferences,
  preferencesChanged,
} from '../../src/store/preferencesSlice';
import {useAppDispatch} from '../../src/store/store';
import {FontScaleContext} from '../../src/themes/ThemeScope';
import {useTestSignIn} from '../useTestSignIn';
import {browserServices, fakePurchases} from './browserServices';

declare global {
  interface Window {
    /** Lets the workbench and the end-to-end tests set up the app. */
    previewControls?: {
      signIn(email: string): Promise<void>;
      setPreferences(preferences: Partial<Preferences>): void;
      setSystemFontScale(fontScale: number): void;
      navigation: typeof navigationRef;
      purchases: typeof fakePurchases;
    };
  }
}

function PreviewControls({
  setSystemFontScale,
}: {
  setSystemFontScale(fontScale: number): void;
}) {
  const dispatch = useAppDispatch();
  const signIn = useTestSignIn();
  useEffect(() => {
    window.previewControls = {
      signIn,
      setPreferences: preferences => dispatch(preferencesChanged(preferences)),
      setSystemFontScale,
      navigation: navigationRef,
      purchases: fakePurchases,
    };
  }, [dispatch, setSystemFontScale, signIn]);
  return null;
}

export function PreviewApp() {
  const [systemFontScale, setSystemFontScale] = useState(1);
  return (
    <FontScaleContext value={systemFontScale}>
      <App services={browserServices}>
        <PreviewControls setSystemFontScale={setSystemFontScale} />
      </App>
    </FontScaleContext>
  );
}
