import {getCaptionText, parseCaptions} from './captions';

test('parseCaptions reads timestamps with and without hours', () => {
  const cues = parseCaptions(
    'WEBVTT\n\n59:58.500 --> 01:00:02.000\nStand tall.',
  );

  expect(cues).toEqual([{startSec: 3598.5, endSec: 3602, text: 'Stand tall.'}]);
});

test('parseCaptions skips notes, identifiers and cue settings in a CRLF file', () => {
  const webVtt = [
    'WEBVTT',
    '',
    'NOTE filmed in March',
    '',
    'intro',
    '00:01.000 --> 00:04.000 align:start',
    'Hold the chair',
    'with one hand.',
  ].join('\r\n');

  expect(parseCaptions(webVtt)).toEqual([
    {startSec: 1, endSec: 4, text: 'Hold the chair with one hand.'},
  ]);
});

test('parseCaptions removes tags and decodes character references', () => {
  const [cue] = parseCaptions(
    'WEBVTT\n\n00:01.000 --> 00:04.000\n<v Priya>In <b>&amp;</b> out',
  );

  expect(cue.text).toBe('In & out');
});

test.each([
  [0.9, ''],
  [1, 'Breathe in.'],
  [3, 'Breathe in.\nAnd out.'],
  [4, 'And out.'],
])('getCaptionText at %d seconds is %j', (positionSec, expectedText) => {
  const cues = [
    {startSec: 1, endSec: 4, text: 'Breathe in.'},
    {startSec: 3, endSec: 6, text: 'And out.'},
  ];

  expect(getCaptionText(cues, positionSec)).toBe(expectedText);
});
