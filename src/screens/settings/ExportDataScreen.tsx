import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {NavigationHeader} from '../../components/NavigationHeader';
import {NoticeBanner} from '../../components/NoticeBanner';
import {RequestError} from '../../components/RequestError';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useAccountExportMutation} from '../../hooks/accountQueries';
import {ExplanationCard} from './components/ExplanationCard';

export function ExportDataScreen() {
  const {t} = useTranslation('settings');
  const accountExport = useAccountExportMutation();
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('export.title')} />}
      footer={
        <>
          <RequestError error={accountExport.error} />
          <Button
            icon={Share2}
            label={t('export.action')}
            isBusy={accountExport.isPending}
            onPress={accountExport.mutate}
          />
        </>
      }>
      <Text color="textSecondary" className="px-1">
        {t('export.introduction')}
      </Text>
      <ExplanationCard
        items={[
          {icon: ClipboardList, ...t('export.account', {returnObjects: true})},
          {icon: CalendarCheck, ...t('export.sessions', {returnObjects: true})},
          {icon: MessageCircle, ...t('export.messages', {returnObjects: true})},
        ]}
      />
      <NoticeBanner icon={Lock} message={t('export.privacy')} />
    </ScrollScreen>
  );
}
