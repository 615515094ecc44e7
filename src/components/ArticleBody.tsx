import {View} from 'react-native';
import {type ArticleBlock, parseArticle} from '../utils/parseArticle';
import {Text} from './Text';

function renderBlock(block: ArticleBlock, index: number) {
  switch (block.type) {
    case 'heading':
      return (
        <Text key={index} variant="heading" className="pt-3">
          {block.text}
        </Text>
      );
    case 'listItem':
      return (
        <View key={index} className="flex-row gap-2 pl-1">
          <Text weight="semibold" color="primary" className="min-w-4">
            {block.marker}
          </Text>
          <Text className="flex-1">{block.text}</Text>
        </View>
      );
    case 'paragraph':
      return <Text key={index}>{block.text}</Text>;
  }
}

/** An article or a transcript, at the user's text size. */
export function ArticleBody({body}: {body: string}) {
  return <View className="gap-3">{parseArticle(body).map(renderBlock)}</View>;
}
