import {parseArticle} from './parseArticle';

test.each([
  ['## Ordinary soreness', {type: 'heading', text: 'Ordinary soreness'}],
  ['- A dull ache', {type: 'listItem', marker: '•', text: 'A dull ache'}],
  ['2. Sit down', {type: 'listItem', marker: '2.', text: 'Sit down'}],
  ['1.5 litres a day', {type: 'paragraph', text: '1.5 litres a day'}],
  ['<b>Rest</b>', {type: 'paragraph', text: '<b>Rest</b>'}],
])('parses %j', (line, expectedBlock) => {
  expect(parseArticle(line)).toEqual([expectedBlock]);
});

test('ignores blank lines and carriage returns', () => {
  expect(parseArticle('First.\r\n\r\n \r\nSecond.\r\n')).toEqual([
    {type: 'paragraph', text: 'First.'},
    {type: 'paragraph', text: 'Second.'},
  ]);
});
