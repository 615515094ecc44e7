export type ContentParamList = {
  Article: {contentId: string};
  AudioPlayer: {contentId: string};
  Tool: {contentId: string};
  NewContent: undefined;
};

export const contentScreens = <></>;
