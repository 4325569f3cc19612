import { useTranslation } from 'react-i18next';
import { useFinder } from '../../hooks/useFinder';
import { FindingScreen } from '../finding/FindingScreen';
import { ResultCount } from '../finding/Summary';
import { BackHeader } from '../layout';
import { Hint, TextButton } from '../ui';
import { YouthBanner } from './YouthBanner';

export function YouthSearch() {
  const { t } = useTranslation();
  const finder = useFinder('youth');
  const header = (
    <BackHeader title={t('youth:space')}>
      <TextButton
        tone="youth"
        icon="paper-plane-outline"
        label={t('youth:requests')}
        href="/youth/requests"
      />
    </BackHeader>
  );
  const summary = (
    <>
      <YouthBanner title={t('youth:banner.title')} message={t('youth:banner.message')} />
      {finder.meta && (
        <ResultCount
          finder={finder}
          title={t('youth:players', { count: finder.meta.total })}
          sortControl={<Hint>{t('finding:sort.newest')}</Hint>}
        />
      )}
    </>
  );
  return (
    <FindingScreen
      finder={finder}
      title={t('youth:space')}
      header={header}
      placeholder={t('youth:placeholder')}
      summary={summary}
    />
  );
}
