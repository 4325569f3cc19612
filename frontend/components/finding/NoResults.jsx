import { useI18n } from '../../hooks/useI18n';
import { Button, EmptyState, LinkRow, RowGroup } from '../ui';
import { SaveSearch } from './SaveSearch';

/** Empty state: the nearest searches that have results, and a button to save this one. */
export function NoResults({ finder }) {
  const { t, formatList } = useI18n();
  const { nearest } = finder.meta;
  const { sort, kind, openingId } = finder.search;

  function describeAlternative({ reason, filter, values, total }) {
    const names = reason === 'position' ? formatList(filter, values) : null;
    return t(reason === 'any' ? `finding:nearest.any.${filter}` : `finding:nearest.${reason}`, {
      total,
      names,
    });
  }

  return (
    <EmptyState
      icon="search"
      title={t(`finding:none.${finder.list}`)}
      message={t(nearest.length > 0 ? 'finding:none.tryThese' : 'finding:none.early')}
    >
      {nearest.length > 0 && (
        <RowGroup>
          {nearest.map((alternative) => (
            <LinkRow
              key={describeAlternative(alternative)}
              title={describeAlternative(alternative)}
              onPress={() => finder.replaceSearch({ sort, kind, openingId, ...alternative.search })}
            />
          ))}
        </RowGroup>
      )}
      {!openingId && (
        <SaveSearch finder={finder} Trigger={Button} label={t('finding:save.tellMe')} />
      )}
    </EmptyState>
  );
}
