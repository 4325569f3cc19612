import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SavedSearchCard } from '../../components/finding/SavedSearchCard';
import { Screen } from '../../components/layout';
import { OpeningCard } from '../../components/openings/OpeningCard';
import { Button, EmptyState, PagedList, SegmentedControl } from '../../components/ui';
import { useSavedSearches } from '../../hooks/finding';
import { useSavedOpenings } from '../../hooks/openings';

export default function Saved() {
  const { t } = useTranslation();
  const activeTab = useLocalSearchParams().show === 'searches' ? 'searches' : 'openings';
  const lists = {
    openings: {
      list: useSavedOpenings(),
      renderItem: (opening) => <OpeningCard opening={opening} />,
    },
    searches: {
      list: useSavedSearches(),
      renderItem: (saved) => <SavedSearchCard saved={saved} />,
    },
  };
  const options = Object.keys(lists).map((value) => ({
    value,
    label: t(`finding:saved.${value}.title`),
  }));

  return (
    <Screen title={t('finding:saved.title')}>
      <PagedList
        {...lists[activeTab]}
        header={
          <SegmentedControl
            label={t('finding:saved.title')}
            options={options}
            value={activeTab}
            onChange={(show) => router.setParams({ show })}
          />
        }
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('finding:saved.none')}
            message={t(`finding:saved.${activeTab}.hint`)}
          >
            <Button label={t('common:browseOpenings')} href="/openings" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
