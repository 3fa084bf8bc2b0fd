import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/display/Avatar';
import { Icon } from '../../../components/display/Icon';
import type { FaceCapture } from '../../../services/employee/faceCapture';
import { ENROLMENT_POSES } from '../../../services/face/enrolmentSession';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { RADII } from '../../../themes/tokens';

interface PoseThumbnailsProps {
  captures: FaceCapture[];
  /** Stored templates have no photo, so they show a tick. */
  isEnrolled?: boolean;
  size?: number;
}

export function PoseThumbnails({
  captures,
  isEnrolled = false,
  size = 48,
}: PoseThumbnailsProps): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  return (
    <View style={[styles.thumbnails, { gap: size / 6 }]}>
      {ENROLMENT_POSES.map((pose, index) => (
        <View
          key={pose}
          style={[
            styles.ring,
            (isEnrolled || index < captures.length) && styles.completedRing,
            { width: size, height: size },
          ]}
        >
          {index < captures.length ? (
            <Avatar
              name={t(`face.poses.${pose}`)}
              photoUri={captures[index].photoUri}
              size={size - 8}
            />
          ) : (
            <Icon
              icon={isEnrolled ? Check : UserRound}
              color={isEnrolled ? 'primaryText' : 'textMuted'}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnails: { flexDirection: 'row', justifyContent: 'center' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: colors.border,
  },
  completedRing: { borderColor: colors.primary },
}));
