import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconText } from '../display/IconText';
import { useAnnouncement } from './useAnnouncement';

/** `error` is translated text or, from a validation schema, a translation key with its namespace. */
export function ErrorText({ error }: { error: string | undefined }): ReactElement | null {
  const { t, i18n } = useTranslation();
  const isTranslationKey = error !== undefined && Boolean(i18n.exists(error));
  const text = isTranslationKey ? t(error, { defaultValue: error }) : error;
  useAnnouncement(text);
  return text ? (
    <View accessible role="alert">
      <IconText icon={CircleAlert} text={text} variant="label" color="danger" />
    </View>
  ) : null;
}
