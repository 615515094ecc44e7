import BookOpen from 'lucide-react-native/icons/book-open-text';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headphones from 'lucide-react-native/icons/headphones';
import SquarePlay from 'lucide-react-native/icons/square-play';
import {View} from 'react-native';
import type {ContentItem} from '../api/content';
import {getAccentFill} from '../themes/colors';
import {Icon} from './Icon';

const icons = {
  video: SquarePlay,
  audio: Headphones,
  article: BookOpen,
  tool: ClipboardList,
};

/** Stands in for the poster of an article, an audio item or a tool. */
export function ContentKindTile({
  kind,
  title,
}: Pick<ContentItem, 'kind' | 'title'>) {
  return (
    <View
      className="h-[52px] w-[52px] items-center justify-center rounded-scale"
      style={{backgroundColor: getAccentFill(title)}}>
      <Icon icon={icons[kind]} color="onHighlight" size={26} />
    </View>
  );
}
