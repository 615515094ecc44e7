export type SettingsParamList = {
  Settings: undefined;
  EditAnswer: {step: 'age' | 'level' | 'conditions' | 'availability' | 'goals'};
};

export const settingsScreens = <></>;
