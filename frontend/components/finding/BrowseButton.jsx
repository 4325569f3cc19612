import { useTranslation } from 'react-i18next';
import { useActor } from '../../store/session';
import { Button } from '../ui';

/** Opens the people list for a page, and the openings list for a profile. */
export function BrowseButton() {
  const { t } = useTranslation();
  if (useActor().kind === 'page') return <Button label={t('chat:findPeople')} href="/people" />;
  return <Button label={t('common:browseOpenings')} href="/openings" />;
}
