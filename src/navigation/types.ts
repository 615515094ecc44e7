import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AuthParamList} from './groups/authScreens';
import type {BillingParamList} from './groups/billingScreens';
import type {CoachParamList} from './groups/coachScreens';
import type {CommunityParamList} from './groups/communityScreens';
import type {ContentParamList} from './groups/contentScreens';
import type {EditorParamList} from './groups/editorScreens';
import type {NotificationParamList} from './groups/notificationScreens';
import type {OnboardingParamList} from './groups/onboardingScreens';
import type {PlayerParamList} from './groups/playerScreens';
import type {ProgrammeParamList} from './groups/programmeScreens';
import type {ProgressParamList} from './groups/progressScreens';
import type {SettingsParamList} from './groups/settingsScreens';
import type {LibraryStackParamList} from './LibraryNavigator';
import type {SpacesStackParamList} from './SpacesNavigator';

export type TabParamList = {
  Home: undefined;
  Programme: undefined;
  Library: NavigatorScreenParams<LibraryStackParamList> | undefined;
  Spaces: NavigatorScreenParams<SpacesStackParamList> | undefined;
  Community: undefined;
  Coach: undefined;
  Inbox: undefined;
  Members: undefined;
  Moderation: undefined;
  Content: undefined;
  AddContent: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  BillingParamList &
  CoachParamList &
  CommunityParamList &
  ContentParamList &
  EditorParamList &
  NotificationParamList &
  OnboardingParamList &
  PlayerParamList &
  ProgrammeParamList &
  ProgressParamList &
  SettingsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
