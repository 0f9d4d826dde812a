import { updateDiscoverability } from '../contacts/service.js';
import { mapConstraintErrors } from '../db/errors.js';
import { createFieldProblem } from '../http/problems.js';
import { updateUser } from './queries.js';

export async function updateAccount(context, changes) {
  const { db, user } = context;
  await updateDiscoverability(context, changes);
  return mapConstraintErrors(updateUser(db, user.id, changes), {
    users_handle_key: () =>
      createFieldProblem(
        'handle_taken',
        'handle',
        `handle must be unique, received "${changes.handle}"`,
      ),
  });
}
