import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { TextInputProps } from 'react-native';

export const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export const EMAIL_FIELD_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  icon: Lock,
  isSecret: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  autoComplete: 'new-password',
} as const;

/** Keeps typed text out of autofill and of the keyboard's suggestions on a shared tablet. */
export const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
  textContentType: 'none',
} satisfies TextInputProps;
