import {AudioPlayerScreen} from '../../screens/audio/AudioPlayerScreen';
import {NewContentScreen} from '../../screens/library/NewContentScreen';
import {ArticleScreen} from '../../screens/spaces/ArticleScreen';
import {ToolScreen} from '../../screens/tools/ToolScreen';
import {Stack} from '../navigators';

export type ContentParamList = {
  Article: {contentId: string};
  AudioPlayer: {contentId: string};
  NewContent: undefined;
  Tool: {contentId: string};
};

export const contentScreens = (
  <>
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="AudioPlayer" component={AudioPlayerScreen} />
    <Stack.Screen name="NewContent" component={NewContentScreen} />
    <Stack.Screen name="Tool" component={ToolScreen} />
  </>
);
