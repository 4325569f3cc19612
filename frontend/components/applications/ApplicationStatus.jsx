import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/tones';
import { Status } from '../ui';

/** A page sees a submitted application as new. */
export const getStatusLabel = (t, status, side = 'page') =>
  t(`applications:status.${side === 'page' && status === 'submitted' ? 'new' : status}`);

export function getStatusTone(status, side = 'page') {
  if (side === 'page' && status === 'submitted') return 'brand';
  return STATUS_TONES[status] ?? 'soft';
}

export function ApplicationStatus({ application: { status, side } }) {
  const { t } = useTranslation();
  return <Status tone={getStatusTone(status, side)} label={getStatusLabel(t, status, side)} />;
}
