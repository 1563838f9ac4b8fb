import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';

const FILL = { flex: 1 };

/** Android draws edge to edge, so it does not shrink a screen for the keyboard. On iOS the scroll view makes the room. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
