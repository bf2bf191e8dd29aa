import type { ParseResult } from '@golden-hour/domain/input';
import { useState } from 'react';
import type { TextFieldProps } from './text-field';

export type ParsedField<Value> = {
  text: string;
  setText: (text: string) => void;
  result: ParseResult<Value>;
  isEdited: boolean;
  /** Shows the error of a field that has not lost focus yet. Call it on submit. */
  showError: () => void;
  inputProps: Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'errorMessage'>;
};

/** Holds the text of one field. Its error stays hidden while the user is typing. */
export function useParsedField<Value>(
  initialText: string,
  parseText: (text: string) => ParseResult<Value>,
): ParsedField<Value> {
  const [{ text, isErrorVisible }, setState] = useState({
    text: initialText,
    isErrorVisible: false,
  });
  const result = parseText(text);
  const setText = (changedText: string): void =>
    setState({ text: changedText, isErrorVisible: false });
  const showError = (): void => setState((state) => ({ ...state, isErrorVisible: true }));
  const errorMessage = isErrorVisible && !result.ok ? result.message : undefined;
  return {
    text,
    setText,
    result,
    isEdited: text !== initialText,
    showError,
    inputProps: { value: text, onChangeText: setText, onBlur: showError, errorMessage },
  };
}
