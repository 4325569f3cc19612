import { useTranslation } from 'react-i18next';
import { FindingScreen } from '../../../components/finding/FindingScreen';
import { PeopleSummary } from '../../../components/finding/Summary';
import { useFinder } from '../../../hooks/useFinder';

export default function People() {
  const { t } = useTranslation();
  const finder = useFinder('people');
  return (
    <FindingScreen
      finder={finder}
      title={t('common:nav.people')}
      titleKey="finding:title.people"
      placeholder={t('finding:placeholder.people')}
      summary={<PeopleSummary finder={finder} />}
    />
  );
}
