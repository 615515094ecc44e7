export type ProgrammeParamList = {
  SessionDetail: {contentId: string; plannedSessionId?: string};
};

export const programmeScreens = <></>;
