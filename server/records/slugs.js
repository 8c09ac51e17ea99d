import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';

export const slugTaken = () =>
  new AppError('slug_taken', t('sync.slugTaken'), {status: 409});

export async function findSlugOwner(db, slug) {
  const claim = await db
    .selectFrom('profile_slugs')
    .select('owner_id')
    .where('slug', '=', slug)
    .executeTakeFirst();
  return claim?.owner_id ?? null;
}

/**
 * Makes the profile's slug the owner's only one. A profile that is on needs its
 * slug; one that is off is let through without, so that switching off never fails.
 */
export async function claimSlug(trx, ownerId, {slug, enabled, deleted_at}) {
  if (!deleted_at) {
    await trx
      .insertInto('profile_slugs')
      .values({slug, owner_id: ownerId})
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (enabled && (await findSlugOwner(trx, slug)) !== ownerId) {
      throw slugTaken();
    }
  }
  await trx
    .deleteFrom('profile_slugs')
    .where('owner_id', '=', ownerId)
    .$if(!deleted_at, (query) => query.where('slug', '!=', slug))
    .execute();
}
