import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';

/** Delivers a NetInfo event to the rendered app. */
export async function setConnected(isConnected: boolean | null) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener({isConnected}));
}

beforeEach(() => onlineManager.setOnline(true));
