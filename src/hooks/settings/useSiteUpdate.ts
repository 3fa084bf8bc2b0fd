import {
  type SiteResponse,
  type SiteUpdate,
  useUpdateSiteMutation,
} from '../../redux/api/generatedApi';
import { useErrorText } from '../useErrorText';
import { useCurrentSite } from '../useSession';

interface SiteUpdateState {
  /** The selected site, with the change that is being saved. */
  site: SiteResponse;
  /** Resolves with whether the change was saved. */
  saveSettings(siteUpdate: SiteUpdate): Promise<boolean>;
  isSaving: boolean;
  errorText: string | undefined;
}

export function useSiteUpdate(): SiteUpdateState {
  const site = useCurrentSite();
  const getErrorText = useErrorText('settings');
  const [updateSite, { isLoading, error, originalArgs }] = useUpdateSiteMutation();
  return {
    site: Object.assign({}, site, isLoading && originalArgs?.siteUpdate),
    saveSettings: async siteUpdate => !(await updateSite({ id: site.id, siteUpdate })).error,
    isSaving: isLoading,
    errorText: error && getErrorText(error),
  };
}
