import { createDatabase } from '../db/database.js';
import { moderationCommands } from '../moderation/commands.js';
import { runCommand } from './runCommand.js';
import { runWithPool } from './runWithPool.js';

const USAGE = `Usage: npm run moderate -- COMMAND
  list                    Print the open reports with the reported content
  remove REPORT           Remove the content and close its reports
  dismiss REPORT          Keep the content and close its reports
  suspend ACCOUNT         Sign the account out, refuse its sign-ins and hide it
  restore ACCOUNT         End a suspension
  delete-account ACCOUNT  Delete the account permanently
REPORT is an id that list prints. ACCOUNT is a handle or an e-mail address.`;

await runCommand(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  if (commandName === '--help') {
    console.log(USAGE);
    return;
  }
  const command = moderationCommands.get(commandName);
  if (command?.argumentCount !== commandArguments.length) {
    throw new Error(USAGE);
  }
  const output = await runWithPool(pool =>
    createDatabase(pool).runTransaction(db =>
      command.execute(db, ...commandArguments),
    ),
  );
  console.log(output);
});
