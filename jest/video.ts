import {act, screen} from '@testing-library/react-native';

export {seekMock} from './videoMock';

const QUERY_OPTIONS = {includeHiddenElements: true};

export function findVideo(testID = 'video') {
  return screen.findByTestId(testID, QUERY_OPTIONS);
}

export async function emitVideoEvent(name, payload?, testID = 'video') {
  const video = await findVideo(testID);
  await act(async () => video.props[name](payload));
}

export async function loadVideo(durationSec, testID = 'video') {
  await emitVideoEvent('onLoad', {duration: durationSec}, testID);
}

/** Emits one progress event for each second from `fromSec` to `toSec`. */
export async function playVideo(fromSec, toSec, testID = 'video') {
  const video = await findVideo(testID);
  for (let currentTime = fromSec; currentTime <= toSec; currentTime++) {
    await act(async () => video.props.onProgress({currentTime}));
  }
}
