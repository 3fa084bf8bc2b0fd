import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/languages';
import { ThemeProvider } from '../../src/themes/ThemeProvider';

interface ComponentProvidersProps {
  language?: Language;
  children: ReactNode;
}

/** The render wrapper for components and hooks that need only translations and the theme. */
export function ComponentProviders({
  language = 'en',
  children,
}: ComponentProvidersProps): ReactElement {
  const [i18n] = useState(() => createI18n(language));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeName="dark">{children}</ThemeProvider>
    </I18nextProvider>
  );
}
