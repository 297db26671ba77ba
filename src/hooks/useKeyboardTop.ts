import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardMetrics } from 'react-native';

function getKeyboardTop(metrics: KeyboardMetrics | undefined): number | null {
  // With "Prefer Cross-Fade Transitions", iOS reports a hidden keyboard at screenY 0.
  return metrics && metrics.screenY > 0 ? metrics.screenY : null;
}

/** Returns the y coordinate of the keyboard's top edge, or null while the keyboard is hidden. */
export function useKeyboardTop(): number | null {
  const [keyboardTop, setKeyboardTop] = useState<number | null>(null);

  useEffect(() => {
    const handleShow = ({ endCoordinates }: { endCoordinates: KeyboardMetrics }) =>
      setKeyboardTop(getKeyboardTop(endCoordinates));
    const handleHide = () => setKeyboardTop(null);

    // No event follows if the keyboard stays open from the previous screen.
    if (Keyboard.isVisible()) setKeyboardTop(getKeyboardTop(Keyboard.metrics()));
    // Android sends only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardTop;
}
