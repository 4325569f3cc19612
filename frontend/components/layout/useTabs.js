import { useTranslation } from 'react-i18next';
import { useUnreadMessageCounts } from '../../hooks/chat';
import { useActor } from '../../store/session';

/** The five tabs, shared by the tab bar and the sidebar. */
export function useTabs() {
  const { t } = useTranslation();
  const actor = useActor();
  const isPage = actor.kind === 'page';
  const unreadCount = useUnreadMessageCounts()[actor.id];
  return [
    { name: 'feed', icon: 'newspaper', label: t('common:nav.feed') },
    { name: 'openings', icon: 'briefcase', label: t('common:nav.openings') },
    { name: 'people', icon: 'people', label: t('common:nav.people') },
    { name: 'inbox', icon: 'chatbubbles', label: t('common:nav.inbox'), count: unreadCount },
    {
      name: 'me',
      icon: isPage ? 'shield' : 'person',
      label: t(isPage ? 'common:nav.page' : 'common:nav.profile'),
    },
  ];
}
