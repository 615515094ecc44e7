export type EditorParamList = {
  ContentForm: {contentId?: string} | undefined;
};

export const editorScreens = <></>;
