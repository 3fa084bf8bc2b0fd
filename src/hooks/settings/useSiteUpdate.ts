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

export function useSiteUpdate(onError?: (errorText: string) => void): SiteUpdateState {
  const site = useCurrentSite();
  const getErrorText = useErrorText('settings');
  const [updateSite, { isLoading, error, originalArgs }] = useUpdateSiteMutation();

  async function saveSettings(siteUpdate: SiteUpdate): Promise<boolean> {
    const result = await updateSite({ id: site.id, siteUpdate });
    if (result.error) {
      onError?.(getErrorText(result.error));
    }
    return !result.error;
  }

  return {
    site: Object.assign({}, site, isLoading && originalArgs?.siteUpdate),
    saveSettings,
    isSaving: isLoading,
    errorText: error && getErrorText(error),
  };
}
