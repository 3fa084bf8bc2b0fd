import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/display/Avatar';
import { Icon } from '../../components/display/Icon';
import { useToast } from '../../components/feedback/ToastProvider';
import { Text } from '../../components/text/Text';
import { useRosterText } from '../../hooks/rollCall/useRosterText';
import { useAppSelector } from '../../hooks/useStore';
import type { RollCallService } from '../../services/rollCall/rollCallService';
import type { RosterEntry } from '../../services/rollCall/roster';
import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII } from '../../themes/tokens';

function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation('rollCall');
  const showToast = useToast();

  function callVisitor(): void {
    // The "(0)" of "+44 (0)20" is not dialled.
    const dialedNumber = phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\p{Nd}+]/gu, '');
    Linking.openURL(`tel:${dialedNumber}`).catch(() =>
      showToast(t('person.callFailed', { phone }), 'danger'),
    );
  }

  return <IconButton icon={Phone} label={t('person.call', { name })} onPress={callVisitor} />;
}

interface RosterRowProps extends RosterEntry {
  timeZone: string;
  /** Makes the row a checkbox. */
  onSafeChange?: RollCallService['setPersonSafe'];
}

export const RosterRow = memo(function RosterRow(props: RosterRowProps): ReactElement {
  const { person, mark, timeZone, onSafeChange } = props;
  const styles = useStyles();
  const { name, description, markText } = useRosterText(props, timeZone);
  // The dialler would lead out of the kiosk.
  const canCall = useAppSelector(state => !state.session.isKioskActive);
  const isSafe = mark !== null;
  // The mark replaces the last line, so that the row keeps its height.
  const captions = [description, person.phone].filter(Boolean).slice(0, isSafe ? -1 : undefined);

  const texts = (
    <View style={styles.texts}>
      <Text variant="bodyStrong">{name}</Text>
      {captions.map(caption => (
        <Text key={caption} variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </Text>
      ))}
      {isSafe && (
        <Text variant="caption" color="primaryText" numberOfLines={onSafeChange && 1}>
          {markText}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      {onSafeChange ? (
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isSafe}
          accessibilityHint={markText ?? description}
          onPress={() => onSafeChange(person, !isSafe)}
          style={styles.content}
        >
          <View style={[styles.circle, isSafe && styles.safeCircle]}>
            {isSafe && <Icon icon={Check} color="onPrimary" />}
          </View>
          {texts}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <Avatar name={name} size={40} />
          {texts}
        </View>
      )}
      {canCall && person.phone !== null && (
        <View style={styles.action}>
          <CallButton name={name} phone={person.phone} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 68,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: colors.textMuted,
  },
  safeCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
  action: { paddingRight: 12 },
}));
