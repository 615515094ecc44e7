import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';

interface NoContentStateProps {
  isFiltered: boolean;
  onClearFilters(): void;
}

export function NoContentState({
  isFiltered,
  onClearFilters,
}: NoContentStateProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'list'});
  const navigation = useNavigation();
  return (
    <Card>
      {isFiltered ? (
        <EmptyState
          scene="emptySearch"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}>
          <Button label={t('clearFilters')} onPress={onClearFilters} />
        </EmptyState>
      ) : (
        <EmptyState
          scene="emptyInbox"
          title={t('emptyTitle')}
          message={t('emptyMessage')}>
          <Button
            label={t('add')}
            onPress={() => navigation.navigate('ContentForm')}
          />
        </EmptyState>
      )}
    </Card>
  );
}
