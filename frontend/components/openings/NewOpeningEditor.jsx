import { router } from 'expo-router';
import { useCreateOpening } from '../../hooks/openings';
import { getActorHref } from '../../services/navigation';
import { useSession } from '../../store/session';
import { OpeningEditor } from './OpeningEditor';
import { createBlankOpening } from './OpeningFields';

/** Starts blank, or as a copy of the opening `source` without its closing date. */
export function NewOpeningEditor({ page, source }) {
  const opening = source
    ? { ...source, closesOn: null, status: 'draft' }
    : createBlankOpening(page);
  return (
    <OpeningEditor
      page={page}
      opening={opening}
      draftKey={`new:${source?.id ?? page.id}`}
      onSubmit={useCreateOpening(page.id)}
      onSuccess={({ id }) =>
        router.replace(getActorHref(useSession.getState(), `/openings/${id}`, page.id))
      }
    />
  );
}
