import { pageInput } from '@levelpitch/domain/inputs/page.js';
import { patched } from '@levelpitch/domain/inputs/patch.js';
import { changesVerifiedDetails } from '@levelpitch/domain/pages.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, update } from '../../db/sql.js';
import { addActor } from '../accounts/actors.js';
import { replacePhoto } from '../media/photos.js';
import { pageCard, requireAdmin, serializePage } from './reading.js';
import { revisePage } from './revise.js';

export async function createPage(ctx, viewer, input) {
  const { photoUrl, ...values } = accept(pageInput, input);
  const { accountId } = viewer;

  return transaction(ctx, async (ctx) => {
    const id = await addActor(ctx, accountId, 'page');
    const photoId = await replacePhoto(ctx, viewer, { id }, photoUrl);
    await ctx.db.run(
      insert('pages', { id, ownerAccountId: accountId, ...values, photoId, createdAt: ctx.now() }),
    );
    const page = await revisePage(ctx, id, (ctx) =>
      ctx.db.run(insert('page_members', { pageId: id, accountId, role: 'admin' })),
    );
    return serializePage(ctx, { ...page, memberRole: 'admin' });
  });
}

export async function updatePage(ctx, viewer, id, patch) {
  await requireAdmin(ctx, viewer, id);
  const page = await revisePage(ctx, id, async (ctx, stored) => {
    const { photoUrl, ...values } = accept(
      pageInput,
      patched({ ...stored, ...pageCard(ctx, stored) }, patch),
    );
    const photoId = await replacePhoto(ctx, viewer, stored, photoUrl);
    const verificationStatus = changesVerifiedDetails(stored, values)
      ? 'none'
      : stored.verificationStatus;
    await ctx.db.run(update('pages', id, { ...values, photoId, verificationStatus }));
  });
  return serializePage(ctx, { ...page, memberRole: 'admin' });
}
