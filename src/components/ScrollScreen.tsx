import {type PropsWithChildren, type ReactNode, useRef} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {useContentContainerStyle} from '../hooks/useContentContainerStyle';
import {Footer} from './Footer';
import {Screen, type ScreenProps} from './Screen';
import {type ScrollViewRef, ScrollViewRefContext} from './ScrollIntoView';

interface ScrollScreenProps extends ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  refreshing?: boolean;
  onRefresh?(): void;
}

export function ScrollScreen({
  background,
  header,
  footer,
  refreshing = false,
  onRefresh,
  children,
}: PropsWithChildren<ScrollScreenProps>) {
  const scrollViewRef: ScrollViewRef = useRef(null);
  const contentContainerStyle = useContentContainerStyle({
    hasFooter: Boolean(footer),
  });
  return (
    <Screen background={background}>
      {header}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentContainerStyle}
        refreshControl={
          onRefresh && (
            <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
          )
        }>
        <ScrollViewRefContext value={scrollViewRef}>
          {children}
        </ScrollViewRefContext>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}
