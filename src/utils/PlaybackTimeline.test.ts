import {PlaybackTimeline} from './PlaybackTimeline';

function playRange(timeline, fromSec, toSec) {
  timeline.jumpTo(fromSec);
  for (let positionSec = fromSec; positionSec <= toSec; positionSec += 0.25) {
    timeline.advanceTo(positionSec);
  }
}

test('seconds that are played twice count once', () => {
  const timeline = new PlaybackTimeline();

  playRange(timeline, 0, 20);
  playRange(timeline, 10, 30);

  expect(timeline.getWatchedSeconds()).toBe(30);
});

test('playing the gap between two ranges merges them', () => {
  const timeline = new PlaybackTimeline();
  playRange(timeline, 20, 30);
  playRange(timeline, 0, 10);

  playRange(timeline, 10, 20);

  expect(timeline.playedRanges).toEqual([[0, 30]]);
});

test('a seek adds nothing, even if a late progress event precedes it', () => {
  const timeline = new PlaybackTimeline(50);

  timeline.jumpTo(55);
  timeline.advanceTo(50);
  timeline.advanceTo(55);

  expect(timeline.getWatchedSeconds()).toBe(0);
});

test('progress events at one position add nothing', () => {
  const timeline = new PlaybackTimeline(50);

  expect(timeline.advanceTo(50)).toBe(false);
  expect(timeline.getWatchedSeconds()).toBe(0);
});

test('a higher playback rate allows longer steps', () => {
  const timeline = new PlaybackTimeline();
  timeline.setPlaybackRate(4);

  timeline.advanceTo(6);

  expect(timeline.getWatchedSeconds()).toBe(6);
});
