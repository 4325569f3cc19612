import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSwitchActor } from '../../hooks/account';
import { useUnreadMessageCounts } from '../../hooks/chat';
import { useAction } from '../../hooks/useAction';
import { useToggle } from '../../hooks/useToggle';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { hasUnsavedForm, useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { useAccount, useActor } from '../../store/session';
import { Button, CountBadge, OptionRow, PartyLine, RowGroup, Sheet, Touchable } from '../ui';

function useActorTypeLabel(actor) {
  const { t, getLabel } = useI18n();
  if (actor.kind === 'page') return getLabel('pageType', actor.type);
  return isGuardianProfile(actor) ? t('youth:form.guardian') : getLabel('role', actor.role);
}

/** One of the account's own profiles or pages, captioned with its role or type. */
export function ActorLine({ actor, children }) {
  const { getLabel } = useI18n();
  const typeLabel = useActorTypeLabel(actor);
  return (
    <PartyLine party={actor} caption={joinDetails(typeLabel, getLabel('level', actor.level))}>
      {children}
    </PartyLine>
  );
}

function SwitcherSheet({ onClose }) {
  const { t } = useI18n();
  const { actors } = useAccount();
  const activeActor = useActor();
  const unreadCounts = useUnreadMessageCounts();
  const switchActor = useSwitchActor();
  const confirmDiscard = useConfirmDiscard();
  const switchAction = useAction(async (id) => {
    // A form beside the sidebar can be reset by the switch.
    if (hasUnsavedForm() && !(await confirmDiscard())) return;
    await switchActor(id);
    onClose();
  });

  function openNewActor() {
    onClose();
    router.navigate('/new');
  }
  return (
    <Sheet title={t('account:switcher.title')} onClose={onClose}>
      <RowGroup>
        {actors.map((actor) => (
          <OptionRow
            key={actor.id}
            selected={actor.id === activeActor.id}
            onPress={actor.id === activeActor.id ? onClose : () => switchAction.run(actor.id)}
          >
            <ActorLine actor={actor}>
              <CountBadge count={unreadCounts[actor.id]} />
            </ActorLine>
          </OptionRow>
        ))}
      </RowGroup>
      <Button outlined icon="add" label={t('account:switcher.add')} onPress={openNewActor} />
    </Sheet>
  );
}

/** Its badge counts the unread messages of the account's other profiles and pages. */
export function SwitcherButton({ children, ...props }) {
  const { t } = useI18n();
  const actor = useActor();
  const otherUnreadCount = Object.entries(useUnreadMessageCounts())
    .filter(([actorId]) => actorId !== actor.id)
    .reduce((sum, [, count]) => sum + count, 0);
  const sheet = useToggle();
  return (
    <>
      <Touchable onPress={sheet.open} {...props}>
        {/* A label on the button itself would hide the unread count from screen readers. */}
        <View role="img" aria-label={t('account:switcher.open', { name: actor.name })}>
          {children}
        </View>
        <CountBadge count={otherUnreadCount} style={styles.badge} />
      </Touchable>
      {sheet.isOpen && <SwitcherSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 0, end: 0 } });
