import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlock } from '../../hooks/privacy';
import { useAction } from '../../hooks/useAction';
import { useActor, useIsOwn } from '../../store/session';
import { IconButton, LinkRow, RowGroup, Sheet } from '../ui';
import { ReportSheet } from './ReportSheet';

/** Reports `target` (`{ kind, id }`) or blocks `party`. A thread adds `onReportMessage`. */
export function SafetyMenu({ target, party, onReportMessage }) {
  const { t } = useTranslation();
  const [activeSheet, setActiveSheet] = useState(null);
  const closeSheet = () => setActiveSheet(null);
  const names = { name: party.name, own: useActor().name };
  const blockParty = useBlock();
  const block = useAction(() => blockParty(party).then(closeSheet), {
    confirmDialog: {
      title: t('privacy:block.question', names),
      message: t(
        party.kind === 'page' ? 'privacy:block.pageMessage' : 'privacy:block.message',
        names,
      ),
      confirmLabel: t('privacy:block.short'),
      destructive: true,
    },
    successMessage: t('privacy:block.done'),
  });
  if (useIsOwn(party.id)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreActions')}
        onPress={() => setActiveSheet('menu')}
      />
      {activeSheet === 'menu' && (
        <Sheet title={t('common:moreActions')} onClose={closeSheet}>
          <RowGroup>
            {onReportMessage && (
              <LinkRow
                icon="chatbubble-outline"
                title={t('chat:reportMessage')}
                onPress={() => {
                  closeSheet();
                  onReportMessage();
                }}
              />
            )}
            <LinkRow
              icon="flag-outline"
              title={t('privacy:report.title')}
              hint={onReportMessage && party.name}
              onPress={() => setActiveSheet('report')}
            />
            <LinkRow
              icon="ban-outline"
              iconTone="danger"
              tone="danger"
              endIcon={null}
              title={t('privacy:block.action', names)}
              onPress={block.run}
            />
          </RowGroup>
        </Sheet>
      )}
      {activeSheet === 'report' && <ReportSheet target={target} onClose={closeSheet} />}
    </>
  );
}
