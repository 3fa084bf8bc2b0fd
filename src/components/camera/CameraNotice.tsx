import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useLayoutSize } from '../../themes/useLayoutSize';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';

interface CameraNoticeProps {
  status: 'denied' | 'broken';
  /** Says how to continue without the camera. */
  message: string;
  /** The kiosk never offers the system settings, which would let anyone leave the app. */
  isKiosk: boolean;
  onRetry: () => void;
  /** Buttons that continue without the camera. */
  children?: ReactNode;
}

export function CameraNotice({
  status,
  message,
  isKiosk,
  onRetry,
  children,
}: CameraNoticeProps): ReactElement {
  const { t } = useTranslation('camera');
  const { isTablet } = useLayoutSize();
  return (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      isLarge={isKiosk && isTablet}
      title={t(`notice.${status}`)}
      message={message}
    >
      {children}
      {status === 'broken' && (
        <Button
          variant="outline"
          size={isKiosk ? 'kiosk' : 'regular'}
          label={t('notice.retry')}
          onPress={onRetry}
        />
      )}
      {status === 'denied' && !isKiosk && (
        <Button
          variant="outline"
          label={t('notice.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </EmptyState>
  );
}
