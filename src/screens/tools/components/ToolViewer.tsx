import {useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {EmptyState} from '../../../components/EmptyState';
import {Footer} from '../../../components/Footer';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {
  useRemoveDownloadMutation,
  useShareDownloadMutation,
} from '../../../hooks/downloadQueries';
import {useStoredFileUriQuery} from '../../../hooks/useStoredFileUriQuery';
import {useServices} from '../../../native/services';
import type {Download} from '../../../store/downloadsSlice';

export function ToolViewer({download}: {download: Download}) {
  const {t} = useTranslation('spaces', {keyPrefix: 'tools'});
  const {PdfViewer} = useServices();
  const navigation = useNavigation();
  const uriQuery = useStoredFileUriQuery(
    download.localPath,
    download.mediaVersion,
  );
  const shareMutation = useShareDownloadMutation(download);
  const removeMutation = useRemoveDownloadMutation(download.contentId);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const {title} = download;
  const header = <NavigationHeader title={title} />;

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false);
    // ToolScreen would download the tool again if it stayed open.
    navigation.goBack();
    removeMutation.mutate();
  }

  if (isUnreadable || uriQuery.isError) {
    return (
      <ScrollScreen header={header}>
        <Card>
          <EmptyState
            scene="error"
            title={t('openErrorTitle')}
            message={t('openErrorMessage')}>
            <Button
              label={t('downloadAgain')}
              onPress={removeMutation.mutate}
            />
          </EmptyState>
        </Card>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      {header}
      <View className="flex-1 px-2">
        {uriQuery.data && (
          <PdfViewer
            uri={uriQuery.data}
            onError={() => setIsUnreadable(true)}
          />
        )}
      </View>
      <Footer>
        <AdaptiveRow>
          <Button
            variant="outline"
            icon={Trash}
            label={t('remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
          <Button
            icon={Share}
            label={t('share')}
            onPress={shareMutation.mutate}
          />
        </AdaptiveRow>
      </Footer>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingRemoval}
        title={t('removeTitle')}
        message={t('removeMessage', {title})}
        confirmLabel={t('removeConfirm')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </Screen>
  );
}
