import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { layout } from './theme';

/**
 * Shrinks its content to stay above the keyboard. It must start at the top of the window.
 * Android needs this too: an edge-to-edge window is not resized for the keyboard.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
