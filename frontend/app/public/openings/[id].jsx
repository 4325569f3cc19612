import { isVerifiedClub } from '@levelpitch/domain/pages.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Body, Footer } from '../../../components/layout';
import { Advert, Publisher } from '../../../components/openings/Advert';
import {
  PublicScreen,
  startAuthentication,
  useHrefBuilder,
} from '../../../components/sharing/PublicScreen';
import { Button } from '../../../components/ui';
import { usePublicOpening } from '../../../hooks/sharing';

export default function PublicOpening() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = usePublicOpening(id);
  const buildHref = useHrefBuilder();
  return (
    <PublicScreen
      title={query.data?.title ?? t('openings:opening')}
      query={query}
      signedInHref={buildHref(`/openings/${id}`)}
    >
      {(opening) => (
        <>
          <Body>
            <Publisher
              opening={opening}
              href={isVerifiedClub(opening.page) && buildHref(`/public/pages/${opening.pageId}`)}
            />
            <Advert opening={opening} />
          </Body>
          <Footer>
            <Button
              label={t('applications:apply.title')}
              onPress={() =>
                startAuthentication('/sign-up', buildHref(`/openings/${id}?apply=true`))
              }
            />
          </Footer>
        </>
      )}
    </PublicScreen>
  );
}
