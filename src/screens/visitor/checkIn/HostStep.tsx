import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/display/Avatar';
import { Icon } from '../../../components/display/Icon';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/inputs/SearchField';
import { ItemList } from '../../../components/lists/ItemList';
import { ListRow } from '../../../components/lists/ListRow';
import { KioskHeading } from '../../../components/text/KioskHeading';
import { useHostDirectory } from '../../../hooks/terminal/useHostDirectory';
import type { Host } from '../../../services/visit/hostDirectory';
import { StepButton } from './StepButton';

interface HostStepProps {
  selectedHost: Host | null;
  /** Omits the heading, to leave room for the results. */
  isCompact: boolean;
  onInput: () => void;
  onContinue: (host: Host) => void;
}

export function HostStep({
  selectedHost,
  isCompact,
  onInput,
  onContinue,
}: HostStepProps): ReactElement {
  const { t } = useTranslation(['visitor', 'common']);
  const { searchHosts } = useHostDirectory();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchHosts(query), [query, searchHosts]);
  const isSearching = query.trim() !== '';
  const previousHost = isSearching ? null : selectedHost;

  function changeQuery(text: string): void {
    onInput();
    setQuery(text);
  }

  function renderHost(host: Host): ReactElement {
    const isSelected = host.id === selectedHost?.id;
    return (
      <ListRow
        title={host.name}
        subtitle={host.department ?? undefined}
        leading={<Avatar name={host.name} size={48} />}
        trailing={isSelected && <Icon icon={Check} color="primaryText" />}
        hasChevron={!isSelected}
        isSelected={isSelected}
        onPress={() => onContinue(host)}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    const icon = isSearching ? SearchX : UserSearch;
    const tone = isSearching ? 'neutral' : 'success';
    const title = t(isSearching ? 'host.noMatchTitle' : 'host.promptTitle');
    const message = t(isSearching ? 'host.noMatchMessage' : 'host.promptMessage');
    return isCompact ? (
      <Banner icon={icon} tone={tone} message={title} detail={message} />
    ) : (
      <EmptyState icon={icon} tone={tone} title={title} message={message} />
    );
  }

  return (
    <>
      {!isCompact && <KioskHeading isCentered={false} title={t('host.title')} />}
      <SearchField
        size="kiosk"
        autoFocus={selectedHost === null}
        label={t(isCompact ? 'host.title' : 'host.search')}
        value={query}
        onChangeText={changeQuery}
      />
      <ItemList
        items={previousHost ? [previousHost] : matches}
        getKey={host => host.id}
        renderItem={renderHost}
        footer={
          previousHost ? (
            <StepButton
              label={t('common:actions.continue')}
              onPress={() => onContinue(previousHost)}
            />
          ) : undefined
        }
        emptyState={renderEmptyState()}
      />
    </>
  );
}
