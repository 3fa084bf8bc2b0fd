import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenWidth } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';

interface StackScreenProps extends ScreenHeaderProps {
  width?: ScreenWidth;
  /** Defaults to the navigator's back action. */
  onBack?: () => void;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  width = 'column',
  onBack,
  footer,
  children,
  ...headerProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={ArrowLeft}
      label={t('actions.back')}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
  return (
    <ScreenFrame width={width}>
      <ScreenHeader {...headerProps} leading={backButton} />
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12 },
  footer: { gap: 12, paddingBottom: 16 },
});
