export type InputKey =
  '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'sign' | 'backspace';

/** A sign, three digits and two decimals cover every meter. */
const ACCEPTED_TEXT = /^-?\d{0,3}(\.\d{0,2})?$/;

function getEditedText(text: string, key: InputKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === 'sign') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (key === '.') return /\d/.test(text) ? `${text}.` : `${text}0.`;
  return /^-?0$/.test(text) ? text.replace('0', key) : text + key;
}

/** Returns `text` unchanged when `key` does not fit, such as a second decimal point. */
export function applyKey(text: string, key: InputKey): string {
  const editedText = getEditedText(text, key);
  return ACCEPTED_TEXT.test(editedText) ? editedText : text;
}
