import { getSiteDate } from '../services/time/formatTime';
import { useCorrectedTime } from './terminal/useCorrectedTime';
import { useCurrentSite } from './useSession';

/** The current site's date as YYYY-MM-DD. It changes at the site's midnight. */
export function useSiteToday(): string {
  return getSiteDate(useCorrectedTime(), useCurrentSite().timeZone);
}
