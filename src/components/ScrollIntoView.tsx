import {
  type ComponentRef,
  createContext,
  type PropsWithChildren,
  type RefObject,
  useContext,
} from 'react';
import {type ScrollView, View} from 'react-native';

/** How much of the preceding content stays in view. */
const SCROLL_MARGIN = 140;

export type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;

export const ScrollViewRefContext = createContext<ScrollViewRef | null>(null);

/** A direct child of `ScrollScreen` that is scrolled to when it appears or changes size. */
export function ScrollIntoView({
  isEnabled = true,
  children,
}: PropsWithChildren<{isEnabled?: boolean}>) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  return (
    <View
      className="gap-3"
      onLayout={({nativeEvent: {layout}}) => {
        if (isEnabled) {
          scrollViewRef?.current?.scrollTo({y: layout.y - SCROLL_MARGIN});
        }
      }}>
      {children}
    </View>
  );
}
