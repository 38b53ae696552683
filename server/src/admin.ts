import { email, phone, type Role } from '@pargar/contract';
import { createClock } from './clock';
import { openDatabase } from './db/connection';
import { migrate } from './db/migrate';
import { ensureAccount, findAccount, setRole } from './modules/accounts/service';
import { runCommand } from './runCommand';
import { loadEnvironment, readSettings, SetupError } from './settings';

const usage = `Usage: npm run admin -- <command> <e-mail or phone>
  grant-moderator    Make this person a moderator, creating the account if there is none
  revoke-moderator   Make this moderator an ordinary member`;

const roleAfter = new Map<string | undefined, Role>([
  ['grant-moderator', 'moderator'],
  ['revoke-moderator', 'member'],
]);

await runCommand(async () => {
  const [command, ...words] = process.argv.slice(2);
  const typed = words.join(' ');
  const role = roleAfter.get(command);
  if (!role || !typed) throw new SetupError(usage);

  const contact = { phone: phone.safeParse(typed).data, email: email.safeParse(typed).data };
  if (!contact.phone && !contact.email) {
    throw new SetupError(`"${typed}" is neither an e-mail address nor an Iranian mobile number.`);
  }

  const database = openDatabase(readSettings(loadEnvironment()));
  await migrate(database);
  const ctx = { db: database.db, clock: createClock() };
  const user = await (role === 'moderator' ? ensureAccount(ctx, contact) : findAccount(ctx, contact));
  if (!user || (role === 'member' && user.role !== 'moderator')) {
    throw new SetupError(`${typed} is not a moderator.`);
  }
  await setRole(ctx, user.id, role);
  console.log(`${typed} is now a ${role}.`);
  await database.pool.end();
});
