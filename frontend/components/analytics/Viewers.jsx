import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../constants/theme';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { getPartyHref } from '../../services/navigation';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  Hint,
  Icon,
  InlineList,
  PartyName,
  Row,
  RowBody,
  RowGroup,
  Section,
  Touchable,
} from '../ui';

const AnonymousAvatar = ({ kind }) => (
  <View style={[styles.avatar, kind === 'profile' && styles.circle]}>
    <Icon name="eye-off-outline" tone="soft" />
  </View>
);

function ViewerRow({ viewer }) {
  const { t, formatTimeAgo } = useI18n();
  const { anonymous, kind, viewCount, lastViewedAt } = viewer;
  const content = (
    <RowBody>
      <Row gap="md">
        {anonymous ? <AnonymousAvatar kind={kind} /> : <Avatar party={viewer} />}
        <Column fill>
          <PartyName party={anonymous ? { name: t(`analytics:${kind}.anonymous`) } : viewer} />
          <Hint>
            {joinDetails(t('analytics:views', { count: viewCount }), formatTimeAgo(lastViewedAt))}
          </Hint>
        </Column>
        {!anonymous && <Icon name="chevron-forward" size="sm" tone="soft" />}
      </Row>
    </RowBody>
  );
  return anonymous ? content : <Touchable href={getPartyHref(viewer)}>{content}</Touchable>;
}

export function Viewers({ actor, list }) {
  const { t } = useI18n();
  const emptyState = (
    <EmptyState
      icon="eye-outline"
      title={t('analytics:noViews')}
      message={t(`analytics:${actor.kind}.advice`)}
    >
      <Button
        label={t(actor.kind === 'page' ? 'pages:edit' : 'profile:edit')}
        href={`${getPartyHref(actor)}/edit`}
      />
    </EmptyState>
  );
  return (
    <Section
      title={t('analytics:viewers')}
      hint={actor.kind === 'page' && t('analytics:page.peopleUnnamed')}
    >
      <InlineList
        list={list}
        Container={RowGroup}
        renderItem={(viewer) => <ViewerRow viewer={viewer} />}
        empty={emptyState}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.avatar.md,
    height: size.avatar.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  circle: { borderRadius: radius.pill },
});
