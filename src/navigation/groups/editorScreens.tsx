import type {ContentInput} from '../../api/editor';
import {ContentFormScreen} from '../../screens/editor/ContentFormScreen';
import {ContentPreviewScreen} from '../../screens/editor/ContentPreviewScreen';
import {Stack} from '../navigators';

export type EditorParamList = {
  ContentForm: {contentId: string} | undefined;
  /** `input` holds the form's unsaved values; its `mediaKey` is ready or null. */
  ContentPreview: {contentId: string; input: ContentInput};
};

export const editorScreens = (
  <>
    <Stack.Screen
      name="ContentForm"
      component={ContentFormScreen}
      options={{animation: 'slide_from_bottom'}}
    />
    <Stack.Screen name="ContentPreview" component={ContentPreviewScreen} />
  </>
);
