import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconText } from '../display/IconText';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
  /** Translated text or, from a validation schema, a translation key with its namespace. */
  error: string | undefined;
  variant?: 'label' | 'bodyStrong';
}

export function ErrorText({ error, variant = 'label' }: ErrorTextProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const isTranslationKey = error !== undefined && Boolean(i18n.exists(error));
  const text = isTranslationKey ? t(error, { defaultValue: error }) : error;
  useAnnouncement(text);
  return text ? (
    <View accessible role="alert">
      <IconText icon={CircleAlert} text={text} variant={variant} color="danger" />
    </View>
  ) : null;
}
