import {Linking} from 'react-native';
import {resolveApiUrl} from '../api/urls';
import {showErrorToast} from './toast';

type LegalPage = 'terms' | 'privacy' | 'contact';

/** Opens one of the server's public pages in the phone's browser. */
export function openLegalPage(page: LegalPage): void {
  Linking.openURL(resolveApiUrl(`/legal/${page}`)).catch(showErrorToast);
}
