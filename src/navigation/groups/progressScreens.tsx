export type ProgressParamList = {
  Progress: undefined;
};

export const progressScreens = <></>;
