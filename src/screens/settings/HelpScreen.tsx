import Armchair from 'lucide-react-native/icons/armchair';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SettingsRow} from '../../components/SettingsRow';
import {Text} from '../../components/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {RootScreenProps} from '../../navigation/types';
import {openLegalPage} from '../../utils/legalPages';
import {ExplanationCard} from './components/ExplanationCard';

export function HelpScreen({navigation}: RootScreenProps<'Help'>) {
  const {t} = useTranslation(['settings', 'auth']);
  const isMember = useCurrentUser().role === 'member';
  return (
    <ScrollScreen header={<NavigationHeader title={t('help.title')} />}>
      <View className="gap-2">
        {isMember && (
          <SettingsRow
            icon={MessageCircle}
            label={t('help.coach')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Coach'})}
          />
        )}
        <SettingsRow
          icon={Mail}
          label={t('help.contact')}
          onPress={() => openLegalPage('contact')}
        />
        <SettingsRow
          icon={FileText}
          label={t('auth:legal.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <SettingsRow
          icon={ShieldCheck}
          label={t('auth:legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
      </View>
      {isMember && (
        <>
          <Text variant="heading" className="px-1 pt-3">
            {t('help.questions')}
          </Text>
          <ExplanationCard
            items={[
              {icon: HeartPulse, ...t('help.pain', {returnObjects: true})},
              {icon: CalendarCheck, ...t('help.missed', {returnObjects: true})},
              {icon: Armchair, ...t('help.equipment', {returnObjects: true})},
              {icon: WifiOff, ...t('help.offline', {returnObjects: true})},
            ]}
          />
        </>
      )}
    </ScrollScreen>
  );
}
