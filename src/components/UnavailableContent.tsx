import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** Replaces an audio item or a tool that has left the catalogue. */
export function UnavailableContent() {
  const {t} = useTranslation('spaces', {keyPrefix: 'unavailable'});
  const navigation = useNavigation();
  return (
    <EmptyState scene="emptySearch" title={t('title')} message={t('message')}>
      <Button label={t('action')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
