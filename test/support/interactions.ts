/** What a user does on the rendered phone. Each helper waits for its target first. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

type Matcher = string | RegExp;

function isDisabled(element): boolean {
  if (!element) return false;
  const { accessibilityState, 'aria-disabled': isAriaDisabled } = element.props;
  return Boolean(isAriaDisabled ?? accessibilityState?.disabled) || isDisabled(element.parent);
}

/** Of several matches, the last is the topmost: sheets and footers follow the screen's content. */
function findEnabledControl(label: Matcher) {
  return waitFor(() => {
    const labelledElements = screen.queryAllByLabelText(label);
    const element = (
      labelledElements.length > 0 ? labelledElements : screen.getAllByText(label)
    ).at(-1);
    if (isDisabled(element)) throw new Error(`The control "${label}" is disabled`);
    return element;
  });
}

/** Presses the control with this accessible label or, failing that, this text. */
export async function press(label: Matcher): Promise<void> {
  const element = await findEnabledControl(label);
  await act(async () => fireEvent.press(element));
}

/** Replaces the text of the field with this label, and leaves the field. */
export async function fill(label: Matcher, text: string): Promise<void> {
  const field = await findEnabledControl(label);
  await act(async () => fireEvent.changeText(field, text));
  await act(async () => fireEvent(field, 'blur', { nativeEvent: {} }));
}

export async function setSwitch(label: Matcher, value: boolean): Promise<void> {
  const control = await findEnabledControl(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}

/** Confirms the open date picker with this time. */
export async function pickDate(timestamp: string): Promise<void> {
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => picker.props.onConfirm(new Date(timestamp)));
}

export async function scanBarcode(text: string): Promise<void> {
  const scanner = await screen.findByTestId('barcode-scanner');
  await act(async () => scanner.props.onScan(text));
}

export async function navigate(path: string): Promise<void> {
  await act(async () => router.navigate(path));
}

/** The back gesture or the hardware back button. */
export async function goBack(): Promise<void> {
  await act(async () => router.back());
}

export async function waitForTextToDisappear(text: Matcher): Promise<void> {
  await waitFor(() => {
    if (screen.queryAllByText(text).length > 0)
      throw new Error(`The text "${text}" is still shown`);
  });
}
