import { useTranslation } from 'react-i18next';
import { FindingScreen } from '../../../components/finding/FindingScreen';
import { PeopleSummary } from '../../../components/finding/Summary';
import { TabHeader } from '../../../components/layout';
import { IconButton } from '../../../components/ui';
import { useFinder } from '../../../hooks/useFinder';
import { useActor } from '../../../store/session';

export default function People() {
  const { t } = useTranslation();
  const finder = useFinder('people');
  const header = (
    <TabHeader titleKey="finding:title.people">
      {useActor().kind === 'page' && (
        <IconButton icon="shirt-outline" tone="youth" label={t('youth:space')} href="/youth" />
      )}
    </TabHeader>
  );
  return (
    <FindingScreen
      finder={finder}
      title={t('common:nav.people')}
      header={header}
      placeholder={t('finding:placeholder.people')}
      summary={<PeopleSummary finder={finder} />}
    />
  );
}
