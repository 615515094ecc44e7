export type ArticleBlock =
  | {type: 'heading' | 'paragraph'; text: string}
  | {type: 'listItem'; marker: string; text: string};

const HEADING_PATTERN = /^#{1,6}\s+(.+)/;
const LIST_ITEM_PATTERN = /^(?:[-*•]|(\d{1,2})[.)])\s+(.+)/;

function parseLine(line: string): ArticleBlock {
  const heading = HEADING_PATTERN.exec(line);
  if (heading) {
    return {type: 'heading', text: heading[1]};
  }
  const listItem = LIST_ITEM_PATTERN.exec(line);
  if (listItem) {
    const [, number, text] = listItem;
    return {type: 'listItem', marker: number ? `${number}.` : '•', text};
  }
  return {type: 'paragraph', text: line};
}

/** Each line is one block: a `## Heading`, a `- bullet`, a `1. step` or a paragraph of plain text. */
export function parseArticle(body: string): ArticleBlock[] {
  return body
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(parseLine);
}
