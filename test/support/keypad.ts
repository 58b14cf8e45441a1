/** Types on the visit screen's own keypad. */
import { act, fireEvent, screen } from '@testing-library/react-native';

const KEY_LABELS = { '.': 'Decimal point', '-': 'Plus or minus' };

/** Skips the waiting of `press`, since a visit takes hundreds of keys. */
export async function pressKey(label: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

export async function typeDigits(value: number | string): Promise<void> {
  for (const character of String(value)) await pressKey(KEY_LABELS[character] ?? character);
}

/** Types each value, followed by Next. */
export async function typeValues(...values: (number | string)[]): Promise<void> {
  await screen.findByLabelText('Next');
  for (const value of values) {
    await typeDigits(value);
    await pressKey('Next');
  }
}
