import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useEditorContentQuery} from '../../hooks/editorQueries';
import type {RootScreenProps} from '../../navigation/types';
import {showErrorToast} from '../../utils/toast';
import {ContentForm} from './components/ContentForm';
import {FormSkeleton} from './components/FormSkeleton';

export function ContentFormScreen({route}: RootScreenProps<'ContentForm'>) {
  const {t} = useTranslation('editor', {keyPrefix: 'form'});
  const isStored = route.params !== undefined;
  // A new item's id is chosen here, so that repeating a save cannot create a duplicate.
  const [contentId] = useState(() => route.params?.contentId ?? generateUuid());
  const itemQuery = useEditorContentQuery(contentId, isStored);
  const {data: item} = itemQuery;

  if (isStored && !item) {
    return (
      <ScrollScreen
        background="surface"
        header={<NavigationHeader dismissal="close" title={t('editTitle')} />}>
        <QueryFallback
          query={itemQuery}
          errorTitle={t('loadError')}
          skeleton={<FormSkeleton />}
        />
      </ScrollScreen>
    );
  }
  return (
    <ContentForm
      key={item?.version}
      contentId={contentId}
      item={item}
      onLoadNewerVersion={() =>
        itemQuery.refetch({throwOnError: true}).catch(showErrorToast)
      }
    />
  );
}
