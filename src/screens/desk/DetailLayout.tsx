import Building from 'lucide-react-native/icons/building-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconText } from '../../components/display/IconText';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/text/Text';
import { usePurposeText } from '../../hooks/desk/usePurposeText';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { VisitorPhoto } from './VisitorPhoto';

/** From this screen width, the detail pane has room for the facts beside the photo. */
const WIDE_PANE_MIN_WIDTH = 1_000;

interface DetailLayoutProps {
  name: string;
  company: string | null;
  purpose: string | null;
  hostName: string | null;
  photoKey?: string | null;
  badges: ReactNode;
  /** Further `IconText` lines. */
  facts: ReactNode;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

/** A visitor or an invited person: a card in the detail pane, or the body of a phone screen. */
export function DetailLayout({
  name,
  company,
  purpose,
  hostName,
  photoKey,
  badges,
  facts,
  footer,
  children,
}: DetailLayoutProps): ReactElement {
  const { t } = useTranslation('desk');
  const getPurposeText = usePurposeText();
  const { isWide, width } = useLayoutSize();
  const isNarrowPane = isWide && width < WIDE_PANE_MIN_WIDTH;
  const host = hostName ?? t('removedHost');
  const hostText = purpose
    ? t('detail.purposeAndHost', { purpose: getPurposeText(purpose), host })
    : t('detail.host', { host });
  const factList = (
    <View style={styles.facts}>
      {company !== null && <IconText icon={Building} text={company} />}
      <IconText icon={UserRound} text={hostText} />
      {facts}
    </View>
  );
  const Frame = isWide ? Card : View;

  return (
    <Frame testID="visitor-detail" style={[styles.frame, isWide && styles.card]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.header, !isNarrowPane && styles.rowHeader]}>
          <VisitorPhoto name={name} photoKey={photoKey} size={isWide ? 196 : 120} />
          <View style={styles.identity}>
            <View style={styles.badges}>{badges}</View>
            <Text role="heading" variant={isWide ? 'title' : 'heading'}>
              {name}
            </Text>
            {isWide && factList}
          </View>
        </View>
        {!isWide && factList}
        {children}
      </ScrollView>
      {footer}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: 12, paddingBottom: 16 },
  card: { padding: 24, paddingBottom: 24 },
  content: { gap: 20 },
  header: { gap: 20 },
  rowHeader: { flexDirection: 'row' },
  identity: { flexShrink: 1, justifyContent: 'center', gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  facts: { gap: 8 },
});
