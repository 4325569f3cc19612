import { BOARD_KINDS, LISTS } from '@levelpitch/domain/finding/filters.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useOpening } from '../../hooks/openings';
import { useLayout } from '../../hooks/useLayout';
import { useToggle } from '../../hooks/useToggle';
import { joinDetails } from '../../hooks/useI18n';
import { useActor, useInactiveActor } from '../../store/session';
import { SwitchActorButton } from '../account/SwitchActorButton';
import {
  Column,
  Hint,
  Notice,
  SelectSheet,
  Row,
  SectionLabel,
  SegmentedControl,
  TextButton,
} from '../ui';
import { LevelGuideButton } from '../vocabulary/LevelGuide';

/** The result count, announced to screen readers, beside `sortControl`. */
export function ResultCount({ finder, title, sortControl }) {
  const { isDesktop } = useLayout();
  const aside = (
    <Row gap={null} style={!isDesktop && styles.toEdge}>
      <Column style={styles.sortControl}>{sortControl}</Column>
      {!isDesktop && <LevelGuideButton asIcon subject={finder.search.category[0]} />}
    </Row>
  );
  return (
    <Column style={styles.count}>
      <SectionLabel live title={title} aside={aside} />
    </Column>
  );
}

function SortButton({ finder }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const hasFit = useActor().kind === 'profile';
  const { sort } = finder.meta;
  const options = LISTS.board.sorts
    .filter((value) => hasFit || value !== 'fit')
    .map((value) => ({ value, label: t(`finding:sort.${value}`) }));
  const name = t(`finding:sort.${sort}`);
  return (
    <>
      <TextButton
        tone="soft"
        icon="swap-vertical"
        label={name}
        description={t('finding:sortedBy', { name })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SelectSheet
          title={t('finding:sortBy')}
          options={options}
          value={sort}
          onChange={(value) => finder.updateSearch({ sort: value })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function BoardSummary({ finder }) {
  const { t } = useTranslation();
  const { openings, clubs } = finder.meta.totals;
  const kinds = [undefined, ...BOARD_KINDS].map((value) => ({
    value,
    label: t(`finding:kind.${value ?? 'all'}`),
  }));
  return (
    <>
      <ResultCount
        finder={finder}
        title={joinDetails(
          t('finding:openings', { count: openings }),
          t('finding:clubs', { count: clubs }),
        )}
        sortControl={<SortButton finder={finder} />}
      />
      <SegmentedControl
        label={t('finding:kind.label')}
        options={kinds}
        value={finder.search.kind}
        onChange={(kind) => finder.updateSearch({ kind })}
      />
    </>
  );
}

function CandidatesFor({ finder }) {
  const { t } = useTranslation();
  const { data: opening } = useOpening(finder.search.openingId);
  const inactivePage = useInactiveActor(opening?.pageId);
  return (
    <Notice
      icon="briefcase-outline"
      tone="brand"
      message={
        opening ? t('finding:candidatesFor', { title: opening.title }) : t('finding:candidates')
      }
    >
      {inactivePage && <SwitchActorButton compact actor={inactivePage} />}
      <TextButton
        label={t('finding:everyone')}
        onPress={() => finder.updateSearch({ openingId: undefined })}
      />
    </Notice>
  );
}

export function PeopleSummary({ finder }) {
  const { t } = useTranslation();
  const { search, meta } = finder;
  return (
    <>
      {search.openingId && <CandidatesFor finder={finder} />}
      {meta && (
        <ResultCount
          finder={finder}
          title={t('finding:people', { count: meta.total })}
          sortControl={<Hint>{t(`finding:sort.${meta.sort}`)}</Hint>}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingTop: space.xs },
  sortControl: { flexShrink: 1 },
  toEdge: { marginEnd: -space.sm },
});
