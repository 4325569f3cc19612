import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FindingScreen } from '../../../components/finding/FindingScreen';
import { BoardSummary } from '../../../components/finding/Summary';
import { useFinder } from '../../../hooks/useFinder';
import { toSearchParams, getDefaultSearch } from '../../../services/searchParams';
import { useActor } from '../../../store/session';

function Board() {
  const { t } = useTranslation();
  const finder = useFinder('board');
  return (
    <FindingScreen
      finder={finder}
      title={t('common:nav.openings')}
      titleKey="finding:title.board"
      placeholder={t('finding:placeholder.board')}
      summary={finder.meta && <BoardSummary finder={finder} />}
    />
  );
}

/** With no URL params, the search defaults to the active profile's category and level. */
export default function Openings() {
  const navigation = useNavigation();
  const actor = useActor();
  const isFirstVisit = Object.keys(useLocalSearchParams()).length === 0;

  useEffect(() => {
    if (isFirstVisit) navigation.setParams(toSearchParams('board', getDefaultSearch(actor)));
  }, [isFirstVisit, navigation, actor]);
  return !isFirstVisit && <Board />;
}
