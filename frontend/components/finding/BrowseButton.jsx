import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../store/session';
import { Button } from '../ui';

/** Opens the people list for a page, the own players for a guardian, and otherwise the openings. */
export function BrowseButton() {
  const { t } = useTranslation();
  const actor = useActor();
  if (isGuardianProfile(actor)) return <Button label={t('youth:own.title')} href="/my-youth" />;
  if (actor.kind === 'page') return <Button label={t('chat:findPeople')} href="/people" />;
  return <Button label={t('common:browseOpenings')} href="/openings" />;
}
