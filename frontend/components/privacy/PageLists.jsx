import { useTranslation } from 'react-i18next';
import { useHiddenFrom, useHide, useRevoke, useStopHiding, useUnlocks } from '../../hooks/privacy';
import { useToggle } from '../../hooks/useToggle';
import { PagePicker } from '../pages/PagePicker';
import { Button, Hint, InlineList, RowGroup, Section } from '../ui';
import { PartyRow } from './PartyRow';

export const createStopHidingDialog = (t, { name }) => ({
  title: t('privacy:hide.stopQuestion', { name }),
  message: t('privacy:hide.stopMessage'),
  confirmLabel: t('privacy:hide.stop'),
  destructive: true,
});

export function HiddenFrom({ profileId }) {
  const { t } = useTranslation();
  const picker = useToggle();
  const hide = useHide(profileId);
  const stopHiding = useStopHiding(profileId);
  return (
    <Section title={t('privacy:hide.title')} hint={t('privacy:hide.hint')}>
      <InlineList
        list={useHiddenFrom(profileId)}
        Container={RowGroup}
        renderItem={(page) => (
          <PartyRow
            party={page}
            label={t('privacy:hide.stop')}
            onRemove={stopHiding}
            confirmDialog={createStopHidingDialog(t, page)}
          />
        )}
      />
      <Button outlined icon="add" label={t('privacy:hide.add')} onPress={picker.open} />
      {picker.isOpen && (
        <PagePicker
          title={t('privacy:hide.title')}
          onPick={(page) => hide(page).then(picker.close)}
          onClose={picker.close}
        />
      )}
    </Section>
  );
}

export function UnlockedBy({ profileId }) {
  const { t } = useTranslation();
  const revoke = useRevoke(profileId);
  const label = t('privacy:unlocks.revoke');
  const confirmDialog = ({ name }) => ({
    title: t('privacy:unlocks.question'),
    message: t('privacy:unlocks.message', { name }),
    confirmLabel: label,
    destructive: true,
  });
  return (
    <Section title={t('privacy:unlocks.title')}>
      <InlineList
        list={useUnlocks(profileId)}
        Container={RowGroup}
        renderItem={(page) => (
          <PartyRow
            party={page}
            label={label}
            onRemove={revoke}
            confirmDialog={confirmDialog(page)}
          />
        )}
        empty={<Hint>{t('privacy:unlocks.none')}</Hint>}
      />
    </Section>
  );
}
