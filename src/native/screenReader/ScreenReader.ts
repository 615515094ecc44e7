import type {HostInstance} from 'react-native';

export interface ScreenReader {
  /** Moves the cursor of VoiceOver or TalkBack to `element`. */
  moveFocus(element: HostInstance): void;
}
