import { useAction } from '../../hooks/useAction';
import { useI18n } from '../../hooks/useI18n';
import { Hint, PartyLine, RowBody, TextButton } from '../ui';

/** A row of a hidden-from, blocked or unlocked-by list, with a button that calls `onRemove`. */
export function PartyRow({ party, label, onRemove, confirmDialog, children }) {
  const { t, formatTimeAgo } = useI18n();
  const action = useAction(() => onRemove(party), { confirmDialog });
  return (
    <RowBody>
      <PartyLine party={party} caption={formatTimeAgo(party.since)}>
        {party.revoked ? (
          <Hint>{t('privacy:unlocks.revoked')}</Hint>
        ) : (
          <TextButton label={label} onPress={action.run} busy={action.isBusy} />
        )}
      </PartyLine>
      {children}
    </RowBody>
  );
}
