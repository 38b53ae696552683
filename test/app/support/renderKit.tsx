import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../../../mobile/src/components/common';
import { AppThemeProvider, type DigitStyle } from '../../../mobile/src/theme';

export function renderKit(element: ReactElement, digits: DigitStyle = 'persian') {
  return render(element, {
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <AppThemeProvider mode="light" digits={digits}>
          <OverlayProvider>{children}</OverlayProvider>
        </AppThemeProvider>
      </GestureHandlerRootView>
    ),
  });
}

/** Renders a controlled field with a state of its own, which the result's `value` follows. */
export function renderField<V>(
  initial: V,
  field: (props: { value: V; onChange: (value: V) => void }) => ReactElement,
) {
  const held = { value: initial };
  function Holder() {
    const [value, onChange] = useState(initial);
    held.value = value;
    return field({ value, onChange });
  }
  renderKit(<Holder />);
  return held;
}

export const press = (name: string | RegExp, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

export const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
