import { useTranslation } from 'react-i18next';
import { useShareLink } from '../../hooks/useShareLink';
import { IconButton } from '../ui';

/** Renders nothing without a `url`. */
export function ShareButton({ url }) {
  const { t } = useTranslation();
  const shareAction = useShareLink(url);
  if (!url) return null;
  return (
    <IconButton
      icon="share-outline"
      tone="soft"
      label={t('openings:share')}
      onPress={shareAction.run}
    />
  );
}
