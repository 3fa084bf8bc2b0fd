import { useNavigation } from '@react-navigation/native';

import { type DeskEntry, isVisit } from '../../services/desk/deskSections';
import { useLayoutSize } from '../../themes/useLayoutSize';

/** Opens an entry in the detail pane through `selectEntry`, or else on its own screen. */
export function useOpenEntry(selectEntry: (id: string) => void): (entry: DeskEntry) => void {
  const navigation = useNavigation();
  const { isWide } = useLayoutSize();
  return entry => {
    if (isWide) {
      selectEntry(entry.id);
    } else if (isVisit(entry)) {
      navigation.navigate('Visit', { initialVisit: entry });
    } else {
      navigation.navigate('Invitation', { initialInvitation: entry });
    }
  };
}
