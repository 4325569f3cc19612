import { useTranslation } from 'react-i18next';
import { useExportData } from '../../hooks/settings';
import { useAction } from '../../hooks/useAction';
import { LinkRow } from '../ui';

export function ExportRow() {
  const { t } = useTranslation();
  const exportAction = useAction(useExportData());
  return (
    <LinkRow
      icon="download-outline"
      title={t('settings:export.title')}
      hint={t(exportAction.isBusy ? 'common:loading' : 'settings:export.hint')}
      endIcon={null}
      onPress={exportAction.run}
    />
  );
}
