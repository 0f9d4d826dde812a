import { moderationCommands } from '../../src/moderation/commands.js';
import { server } from '../support/api.js';

export function runModeration(commandName, argument) {
  const { execute } = moderationCommands.get(commandName);
  return server.db.runTransaction(db => execute(db, argument));
}
