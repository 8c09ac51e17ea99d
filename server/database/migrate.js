import {Migrator} from 'kysely';
import {AppError} from '../../logic/contract/AppError.js';
import {MIGRATIONS} from '../migrations/index.js';

/** Applies the missing migrations, all or none. */
export async function migrate(db, migrations = MIGRATIONS) {
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new AppError(
      'newer_data',
      'This data was written by a newer version of Sermon Library. Upgrade to open it.',
    );
  }
  if (error) {
    throw error;
  }
}
