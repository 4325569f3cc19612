import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { useState } from 'react';
import { usePageSearch } from '../../hooks/pages';
import { useAction } from '../../hooks/useAction';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Hint, InlineList, Input, PartyLine, RowBody, RowGroup, Sheet, Touchable } from '../ui';

/** Searches pages by name, restricted by `filters`. */
export function PagePicker({ title, filters, onPick, onClose }) {
  const { t, getLabel } = useI18n();
  const [q, setQ] = useState('');
  const pages = usePageSearch({ q, ...filters });
  const pickAction = useAction(onPick);
  const searchField = (
    <Input
      autoFocus
      icon="search"
      label={t('common:search')}
      placeholder={t('pages:field.name')}
      autoCorrect={false}
      maxLength={MAX_LENGTH.query}
      onChangeText={useDebouncedCallback(setQ)}
    />
  );

  return (
    <Sheet tall title={title} onClose={onClose} header={searchField}>
      <InlineList
        list={pages}
        Container={RowGroup}
        empty={<Hint>{t('pages:noneFound')}</Hint>}
        renderItem={(page) => (
          <Touchable onPress={() => pickAction.run(page)}>
            <RowBody>
              <PartyLine
                party={page}
                caption={joinDetails(
                  getLabel('pageType', page.type),
                  getLabel('country', page.country),
                  getLabel('level', page.level),
                )}
              />
            </RowBody>
          </Touchable>
        )}
      />
    </Sheet>
  );
}
