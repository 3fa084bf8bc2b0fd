import type { TextInputProps } from 'react-native';

/** Keeps typed text out of autofill and of the keyboard's suggestions on a shared tablet. */
export const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
  textContentType: 'none',
} satisfies TextInputProps;
