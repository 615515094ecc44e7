import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scrimColors} from '../themes/colors';
import {ThemeScope} from '../themes/ThemeScope';
import {useTheme} from '../themes/useTheme';
import {Text} from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Buttons that stay below the scrolling content. One of them closes the sheet. */
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The margin absorbs rounding to pixels.
  const isScrollable = contentHeight > viewportHeight + 1;
  // Unmounting closes the sheet at once. A Modal that fades out takes the focus back afterwards.
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <ThemeScope isDark={isDark}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: scrimColors[isDark ? 'dark' : 'light']},
          ]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={{
            flex: 1,
            justifyContent: 'flex-end',
            paddingTop: insets.top + 16,
            pointerEvents: 'box-none',
          }}>
          <View
            onAccessibilityEscape={onClose}
            className={`w-full max-w-[560px] shrink self-center rounded-t-sheet border-border bg-surface ${isDark ? 'border border-b-0' : ''}`}
            style={{paddingBottom: Math.max(insets.bottom, 16)}}>
            <ScrollView
              persistentScrollbar
              onLayout={event =>
                setViewportHeight(event.nativeEvent.layout.height)
              }
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{gap: 12, padding: 20, paddingBottom: 4}}>
              <Text variant="heading">{title}</Text>
              {children}
            </ScrollView>
            {footer && (
              <View
                className={`gap-2 border-t px-5 pt-3 ${isScrollable ? 'border-border-strong' : 'border-surface'}`}>
                {footer}
              </View>
            )}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
