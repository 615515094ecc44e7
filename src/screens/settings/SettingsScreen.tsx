import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RestoreRow} from '../../components/billing/RestoreRow';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SettingsRow} from '../../components/SettingsRow';
import {SignOutDialog} from '../../components/SignOutDialog';
import {Text} from '../../components/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {AccountSummary} from './components/AccountSummary';
import {DisplayCard} from './components/DisplayCard';
import {NotificationsRow} from './components/NotificationsRow';
import {SubscriptionRow} from './components/SubscriptionRow';

/** Members open this from Home. For staff it is the Account tab. */
export function SettingsScreen() {
  const {t} = useTranslation(['settings', 'common']);
  const {navigate} = useNavigation();
  const {role} = useCurrentUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isMember = role === 'member';

  return (
    <ScrollScreen
      background="gradient"
      header={isMember && <NavigationHeader title={t('title')} />}>
      {!isMember && <ScreenHeader title={t('common:tabs.Account')} />}
      <AccountSummary />
      <View className="gap-2">
        {isMember && (
          <>
            <SettingsRow
              icon={ClipboardList}
              label={t('answers.title')}
              onPress={() => navigate('Answers')}
            />
            <SettingsRow
              icon={ChartColumn}
              label={t('progress')}
              onPress={() => navigate('Progress')}
            />
            <SubscriptionRow />
          </>
        )}
        <DisplayCard />
        {role !== 'editor' && <NotificationsRow />}
        {isMember && <RestoreRow />}
        <SettingsRow
          icon={LifeBuoy}
          label={t('help.title')}
          onPress={() => navigate('Help')}
        />
      </View>
      <Text variant="heading" className="px-1 pt-2">
        {t('accountHeading')}
      </Text>
      <View className="gap-2">
        <SettingsRow
          icon={UserRound}
          label={t('name.title')}
          onPress={() => navigate('EditName')}
        />
        <SettingsRow
          icon={KeyRound}
          label={t('password.title')}
          onPress={() => navigate('ChangePassword')}
        />
        {isMember && (
          <>
            <SettingsRow
              icon={Ban}
              label={t('blockedMembers')}
              onPress={() => navigate('BlockedMembers')}
            />
            <SettingsRow
              icon={Download}
              label={t('export.title')}
              onPress={() => navigate('ExportData')}
            />
          </>
        )}
        <SettingsRow
          icon={LogOut}
          label={t('signOut.label')}
          onPress={() => setIsSigningOut(true)}
        />
        {isMember && (
          <SettingsRow
            isDestructive
            icon={Trash}
            label={t('deletion.title')}
            onPress={() => navigate('DeleteAccount')}
          />
        )}
      </View>
      <SignOutDialog
        isVisible={isSigningOut}
        message={t(isMember ? 'signOut.memberMessage' : 'signOut.staffMessage')}
        onCancel={() => setIsSigningOut(false)}
      />
    </ScrollScreen>
  );
}
