export type CoachParamList = {
  CoachThread: {threadId: string};
};

export const coachScreens = <></>;
