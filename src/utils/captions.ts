export interface CaptionCue {
  startSec: number;
  endSec: number;
  text: string;
}

const TIMING_LINE = /^([\d:.]+)\s+-->\s+([\d:.]+)/;
const CHARACTER_REFERENCES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&nbsp;': '\u00a0',
  '&lrm;': '\u200e',
  '&rlm;': '\u200f',
};

/** Parses `mm:ss.ttt` and `hh:mm:ss.ttt`. */
function parseTimestamp(timestamp: string): number {
  return timestamp
    .split(':')
    .reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function convertToPlainText(lines: string[]): string {
  return lines
    .join(' ')
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, name => CHARACTER_REFERENCES[name] ?? name)
    .trim();
}

/** Reads the cues of a WebVTT file, without their styling and positioning. */
export function parseCaptions(webVtt: string): CaptionCue[] {
  const blocks = webVtt.replace(/\r\n?/g, '\n').split(/\n{2,}/);
  return blocks.flatMap(block => {
    const lines = block.split('\n');
    const timingIndex = lines.findIndex(line => TIMING_LINE.test(line));
    const timing = lines[timingIndex]?.match(TIMING_LINE);
    return timing
      ? {
          startSec: parseTimestamp(timing[1]),
          endSec: parseTimestamp(timing[2]),
          text: convertToPlainText(lines.slice(timingIndex + 1)),
        }
      : [];
  });
}

export function getCaptionText(
  cues: CaptionCue[],
  positionSec: number,
): string {
  return cues
    .filter(cue => cue.startSec <= positionSec && positionSec < cue.endSec)
    .map(cue => cue.text)
    .join('\n');
}
