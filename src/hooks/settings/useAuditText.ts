import { useTranslation } from 'react-i18next';

import type { AuditChange, AuditEntryResponse } from '../../redux/api/generatedApi';
import { joinDetails } from '../../services/text/joinDetails';
import { useCurrentSite } from '../useSession';
import { useTimeFormat } from '../useTimeFormat';

interface AuditText {
  title: string;
  detailLines: string[];
  attribution: string;
}

const INSTANT_FIELDS = ['at', 'consentAt'];
const DATE_FIELDS = ['date', 'startDate', 'endDate'];
const ENUM_FIELDS = ['kind', 'role', 'format'];

export function useAuditText(entry: AuditEntryResponse): AuditText {
  const { t } = useTranslation('settings');
  const { formatDate, formatDateTime } = useTimeFormat(useCurrentSite().timeZone);

  /** Empty for a field that users have no word for, such as an id. */
  function getLabel(field: string): string {
    return t(`audit.fields.${field}`, { defaultValue: '' });
  }

  function formatValue(field: string, value: AuditChange['newValue']): string {
    const text = String(value);
    if (value === null || typeof value === 'boolean' || ENUM_FIELDS.includes(field)) {
      return t(`audit.values.${text}`, { defaultValue: '' });
    }
    if (INSTANT_FIELDS.includes(field)) {
      return formatDateTime(text, 'dayMonthYear');
    }
    if (DATE_FIELDS.includes(field)) {
      return formatDate(text, 'dayMonthYear');
    }
    return field === 'matchThreshold' ? Number(value).toFixed(2) : text;
  }

  function formatChange({ field, oldValue, newValue }: AuditChange): string {
    const label = getLabel(field);
    return oldValue === null && newValue === null
      ? t('audit.hiddenChange', { label })
      : `${label}: ${formatValue(field, oldValue)} → ${formatValue(field, newValue)}`;
  }

  const changes = entry.changes.filter(change => getLabel(change.field));
  const details = Object.entries(entry.details).filter(
    ([field]) => getLabel(field) && !changes.some(change => change.field === field),
  );
  // The server does not keep the order of details, so they follow the order of their labels.
  const fieldOrder = Object.keys(t('audit.fields', { returnObjects: true }));
  details.sort(([first], [second]) => fieldOrder.indexOf(first) - fieldOrder.indexOf(second));

  return {
    title: t(`audit.actions.${entry.action}`, {
      name: entry.subjectName ?? t('audit.removedEmployee'),
    }),
    detailLines: [
      ...changes.map(formatChange),
      ...details.map(([field, value]) => `${getLabel(field)}: ${formatValue(field, value)}`),
    ],
    attribution: joinDetails(entry.actorName, formatDateTime(entry.at, 'dayMonthYear')),
  };
}
