export type ContentParamList = {
  Article: {contentId: string};
};

export const contentScreens = <></>;
