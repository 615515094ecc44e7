import {AnswersScreen} from '../../screens/settings/AnswersScreen';
import {ChangePasswordScreen} from '../../screens/settings/ChangePasswordScreen';
import {DeleteAccountScreen} from '../../screens/settings/DeleteAccountScreen';
import {EditAnswerScreen} from '../../screens/settings/EditAnswerScreen';
import {EditNameScreen} from '../../screens/settings/EditNameScreen';
import {ExportDataScreen} from '../../screens/settings/ExportDataScreen';
import {HelpScreen} from '../../screens/settings/HelpScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import type {Step} from '../../utils/questionnaire';
import {Stack} from '../navigators';

export type SettingsParamList = {
  Settings: undefined;
  Answers: undefined;
  EditAnswer: {step: Step};
  EditName: undefined;
  ChangePassword: undefined;
  ExportData: undefined;
  Help: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Answers" component={AnswersScreen} />
    <Stack.Screen name="EditAnswer" component={EditAnswerScreen} />
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ExportData" component={ExportDataScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
