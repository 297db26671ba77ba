import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FormScrollView } from '../../src/ui/FormScrollView';
import { KeyboardSafeView } from '../../src/ui/KeyboardSafeView';
import { emitNativeEvent } from './support/actions';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 400, height: 800 },
  insets: { top: 50, right: 0, bottom: 30, left: 0 },
};

function showKeyboard() {
  return emitNativeEvent('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } });
}

function hideKeyboard() {
  return emitNativeEvent('keyboardDidHide');
}

function renderWithHeight(element, height) {
  render(<SafeAreaProvider initialMetrics={WINDOW_METRICS}>{element}</SafeAreaProvider>);
  setRootHeight(height);
}

function setRootHeight(height) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

afterEach(hideKeyboard);

describe('KeyboardSafeView', () => {
  test('pads a full screen by the keyboard height less the bottom inset', async () => {
    renderWithHeight(<KeyboardSafeView />, 800);

    await showKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: 270 });
  });

  test('pads a tab screen by the part of the keyboard above the tab bar', async () => {
    renderWithHeight(<KeyboardSafeView />, 700);

    await showKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: 200 });
  });

  test('avoids a keyboard that was open before it mounted', async () => {
    await showKeyboard();

    renderWithHeight(<KeyboardSafeView />, 800);

    expect(screen.root).toHaveStyle({ paddingBottom: 270 });
  });

  test('removes the padding when the keyboard hides', async () => {
    renderWithHeight(<KeyboardSafeView />, 800);
    await showKeyboard();

    await hideKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('FormScrollView', () => {
  /** The preset has no layout engine, so this supplies the measurement. */
  function renderWithFocusedInput({ top, height }) {
    renderWithHeight(<FormScrollView />, 700);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_contentView, onSuccess) => onSuccess(0, top, 400, height),
    });
    return scrollView.instance;
  }

  test('scrolls to a focused input that the keyboard would cover', async () => {
    const scrollView = renderWithFocusedInput({ top: 600, height: 50 });

    await showKeyboard();
    setRootHeight(400);

    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 282 });
  });

  test('does not scroll while the focused input stays visible', async () => {
    const scrollView = renderWithFocusedInput({ top: 100, height: 50 });

    await showKeyboard();
    setRootHeight(400);

    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });
});
