import type {PropsWithChildren, ReactNode} from 'react';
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
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{gap: 12, padding: 20, paddingBottom: 8}}>
              <Text variant="heading">{title}</Text>
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
