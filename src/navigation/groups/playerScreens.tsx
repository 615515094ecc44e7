export type PlayerParamList = {
  Player: {contentId: string; plannedSessionId?: string};
};

export const playerScreens = <></>;
