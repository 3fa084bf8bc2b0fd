import Briefcase from 'lucide-react-native/icons/briefcase';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';

export const FIELD_ICONS = { number: Hash, name: UserRound, department: Briefcase, email: Mail };
