import { useState } from 'react';
import { usePageOpenings } from '../../hooks/openings';
import { usePage } from '../../hooks/pages';
import { useI18n } from '../../hooks/useI18n';
import { useRecordView } from '../../hooks/viewTracking';
import { MessageButton } from '../chat/MessageButton';
import { FollowBar } from '../feed/FollowBar';
import { RecentPosts } from '../feed/RecentPosts';
import { BackHeader, Body, Footer, QueryBody } from '../layout';
import { OpeningCard } from '../openings/OpeningCard';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { ShareButton } from '../sharing/ShareButton';
import { Hint, InlineList, LevelMeter, Section, StatTile, StatTiles, toggleItem } from '../ui';
import { LevelGuideButton } from '../vocabulary/LevelGuide';
import { LevelLadder } from '../vocabulary/LevelLadder';
import { formatAnswerRate } from './answerRate';
import { PageAbout } from './PageAbout';
import { PageHeader } from './PageHeader';

function PageView({ page, menu }) {
  const { t, getLabel, formatNumber } = useI18n();
  const [levels, setLevels] = useState([]);
  const openings = usePageOpenings(page.id, { status: 'open', level: levels });
  const counts = openings.meta?.levels;
  const total = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);

  return (
    <Body>
      <PageHeader page={page} menu={menu} />
      <FollowBar party={page} />
      <StatTiles>
        {page.level && (
          <StatTile
            mark={<LevelMeter level={page.level} />}
            value={getLabel('level', page.level)}
            caption={t('pages:clubLevel')}
          />
        )}
        {counts && <StatTile value={formatNumber(total)} caption={t('pages:openNow')} />}
      </StatTiles>
      <PageAbout page={page} />
      <Section
        title={t('common:nav.openings')}
        hint={page.answerRate && formatAnswerRate(t, page.answerRate)}
        aside={total > 0 && <LevelGuideButton />}
      >
        {total > 0 && (
          <LevelLadder
            counts={counts}
            selected={levels}
            onToggle={(level) => setLevels(toggleItem(levels, level))}
          />
        )}
        <InlineList
          list={openings}
          renderItem={(opening) => <OpeningCard opening={opening} />}
          empty={<Hint>{t(total > 0 ? 'pages:noneAtLevel' : 'pages:noneOpen')}</Hint>}
        />
      </Section>
      <RecentPosts actorId={page.id} />
    </Body>
  );
}

/** The public view of a page, as a screen or, with `inPane`, in the detail pane. */
export function PageDetail({ id, inPane }) {
  const query = usePage(id);
  useRecordView('page', id);
  const actions = query.data && (
    <>
      <ShareButton url={query.data.shareUrl} />
      <SafetyMenu target={query.data} party={query.data} />
    </>
  );
  return (
    <>
      {!inPane && <BackHeader>{actions}</BackHeader>}
      <QueryBody query={query}>
        {(page) => <PageView page={page} menu={inPane && actions} />}
      </QueryBody>
      {query.data && !query.data.memberRole && (
        <Footer>
          <MessageButton party={query.data} />
        </Footer>
      )}
    </>
  );
}
