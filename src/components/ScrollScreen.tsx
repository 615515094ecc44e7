import type {ComponentRef, PropsWithChildren, ReactNode, Ref} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {useContentContainerStyle} from '../hooks/useContentContainerStyle';
import {Footer} from './Footer';
import {Screen, type ScreenProps} from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ComponentRef<typeof ScrollView>>;
  refreshing?: boolean;
  onRefresh?(): void;
}

export function ScrollScreen({
  background,
  header,
  footer,
  scrollViewRef,
  refreshing = false,
  onRefresh,
  children,
}: PropsWithChildren<ScrollScreenProps>) {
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
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}
