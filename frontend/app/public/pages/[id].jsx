import { useLocalSearchParams } from 'expo-router';
import { Body, Footer } from '../../../components/layout';
import { OpeningCard } from '../../../components/openings/OpeningCard';
import { PageAbout } from '../../../components/pages/PageAbout';
import { PageHeader } from '../../../components/pages/PageHeader';
import {
  PublicScreen,
  startAuthentication,
  useHrefBuilder,
} from '../../../components/sharing/PublicScreen';
import { Button, Hint, InlineList, LevelTag, Section, Tags } from '../../../components/ui';
import { usePublicClub, usePublicClubOpenings } from '../../../hooks/sharing';
import { useI18n } from '../../../hooks/useI18n';

export default function PublicClub() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams();
  const query = usePublicClub(id);
  const openings = usePublicClubOpenings(id);
  const buildHref = useHrefBuilder();
  const href = buildHref(`/pages/${id}`);
  return (
    <PublicScreen
      title={query.data?.name ?? t('common:nav.page')}
      query={query}
      signedInHref={href}
    >
      {(club) => (
        <>
          <Body>
            <PageHeader page={club} />
            <Tags>
              <LevelTag level={club.level} />
            </Tags>
            <PageAbout page={club} />
            <Section title={t('common:nav.openings')}>
              <InlineList
                list={openings}
                renderItem={(opening) => (
                  <OpeningCard
                    opening={opening}
                    href={buildHref(`/public/openings/${opening.id}`)}
                    corner={null}
                  />
                )}
                empty={<Hint>{t('pages:noneOpen')}</Hint>}
              />
            </Section>
          </Body>
          <Footer>
            <Button
              label={t('auth:createAccount')}
              onPress={() => startAuthentication('/sign-up', href)}
            />
          </Footer>
        </>
      )}
    </PublicScreen>
  );
}
