import { mapConstraintErrors } from '../db/errors.js';
import { createFieldProblem } from '../http/problems.js';
import { updateUser } from './queries.js';

export function updateAccount(db, user, changes) {
  return mapConstraintErrors(updateUser(db, user.id, changes), {
    users_handle_key: () =>
      createFieldProblem(
        'handle_taken',
        'handle',
        `handle must be unique, received "${changes.handle}"`,
      ),
  });
}
