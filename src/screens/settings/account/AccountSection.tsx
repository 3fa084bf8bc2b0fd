import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useCurrentUser } from '../../../hooks/useSession';
import { useAppDispatch } from '../../../hooks/useStore';
import { signOut } from '../../../redux/sessionThunks';
import { SettingsSection } from '../SettingsSection';
import { UserRow } from '../team/UserRow';
import { ChangePasswordSheet } from './ChangePasswordSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <SettingsSection title={t('sections.account')}>
        <UserRow user={user} />
        <ListRow
          hasChevron
          icon={KeyRound}
          title={t('password.title')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          isDestructive
          icon={LogOut}
          title={t('signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
      </SettingsSection>
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          isDestructive
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.action')}
          onConfirm={() => dispatch(signOut())}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
