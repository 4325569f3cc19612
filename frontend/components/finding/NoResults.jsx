import { useI18n } from '../../hooks/useI18n';
import { canSaveSearch } from '../../services/searchParams';
import { Button, EmptyState, LinkRow, RowGroup } from '../ui';
import { SaveSearch } from './SaveSearch';

/** Empty state: the nearest searches that have results, and a button to save or leave this one. */
export function NoResults({ finder }) {
  const { t, formatList } = useI18n();
  const { nearest } = finder.meta;
  const { sort, kind, openingId } = finder.search;
  const canSave = canSaveSearch(finder.list, finder.search);
  const fallbackMessage = canSave ? t('finding:none.early') : undefined;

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
      message={nearest.length > 0 ? t('finding:none.tryThese') : fallbackMessage}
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
      {canSave && <SaveSearch finder={finder} Trigger={Button} label={t('finding:save.tellMe')} />}
      {!canSave && nearest.length === 0 && (
        <Button outlined label={t('chat:findPeople')} href="/people" />
      )}
    </EmptyState>
  );
}
