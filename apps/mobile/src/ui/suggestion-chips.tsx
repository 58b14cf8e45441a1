import type { ReactElement } from 'react';
import { ChipScroller } from './chips';

interface SuggestionChipsProps {
  label: string;
  suggestions: readonly string[];
  /** The text of the field that the chips fill. */
  value: string;
  onChange: (value: string) => void;
}

/** Common values for the text field above it, each one tap away. */
export function SuggestionChips({ suggestions, ...props }: SuggestionChipsProps): ReactElement {
  return (
    <ChipScroller options={suggestions.map((value) => ({ value, label: value }))} {...props} />
  );
}
