import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/display/Avatar';
import { Sheet } from '../../components/sheets/Sheet';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { RADII } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';

interface VisitorPhotoProps {
  name: string;
  photoKey: string | null | undefined;
  size: number;
}

/** A press enlarges the photo, for comparison with an ID. */
export function VisitorPhoto({ name, photoKey, size }: VisitorPhotoProps): ReactElement {
  const { t } = useTranslation('desk');
  const { height } = useLayoutSize();
  const photoUri = usePhotoUri(photoKey);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const avatar = <Avatar shape="square" name={name} photoUri={photoUri} size={size} />;
  if (photoUri === undefined) {
    return avatar;
  }
  return (
    <>
      <Touchable aria-label={t('detail.enlargePhoto')} onPress={() => setIsEnlarged(true)}>
        {avatar}
      </Touchable>
      {isEnlarged && (
        <Sheet title={name} onClose={() => setIsEnlarged(false)}>
          <Image
            accessible
            aria-label={name}
            source={{ uri: photoUri }}
            resizeMode="contain"
            style={{ height: height * 0.55, borderRadius: RADII.card }}
          />
        </Sheet>
      )}
    </>
  );
}
