import { execFile } from 'node:child_process';
import { completeRestore } from '@tracker/server/journal/replay';
import { expect, test } from 'vitest';
import { setUpStack } from '../hiatus/support.ts';
import { createAdminClient, signInModerator } from '../support/moderator.ts';
import { ROOT_DIRECTORY } from '../support/web-build.ts';

const { stack } = setUpStack();

function runModeratorCommand(args, input = '') {
  const options = { cwd: ROOT_DIRECTORY, env: stack.settings };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['server/src/admin/moderator-command.ts', ...args],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ).stdin.end(input);
  });
}

async function canSignIn(username, password) {
  return (await createAdminClient(stack).signIn({ username, password })).statusCode === 303;
}

test('add prints a generated password that signs in', async () => {
  const { stdout } = await runModeratorCommand(['add', 'mina']);

  expect(await canSignIn('mina', /Password: (\S+)/.exec(stdout)[1])).toBe(true);
});

test('add reads a password from standard input', async () => {
  await runModeratorCommand(['add', 'joon', '--password-stdin'], 'a long pass phrase\n');

  expect(await canSignIn('joon', 'a long pass phrase')).toBe(true);
});

test('list prints the usernames', async () => {
  expect((await runModeratorCommand(['list'])).stdout.split('\n')).toContain('moderator');
});

test.each([
  ['a password as an argument', ['add', 'ana', 'a-long-pass-phrase'], 'Usage'],
  ['an empty password', ['add', 'ana', '--password-stdin'], '12 to 200 characters'],
  ['a username that is taken', ['add', 'moderator'], 'already exists'],
  ['an unknown moderator', ['remove', 'nobody'], 'No moderator is named nobody'],
])('refuses %s', async (_, args, expectedMessage) => {
  expect(await runModeratorCommand(args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test.each(['reset-password', 'remove'])(
  '%s ends the sessions of the moderator',
  async (command) => {
    const username = `${command}-target`;
    const client = await signInModerator(stack, username);

    await runModeratorCommand([command, username]);

    expect((await client.getPage('/admin')).headers.location).toBe('/admin/sign-in');
  },
);

test.each(['remove', 'reset-password'])('a restore does not undo %s', async (command) => {
  const username = `before-${command}`;
  await runModeratorCommand(['add', username, '--password-stdin'], 'a long pass phrase');
  const backupRows = await stack.db.selectFrom('moderators').selectAll().execute();
  await runModeratorCommand([command, username]);
  await stack.db.deleteFrom('moderators').execute();
  await stack.db.insertInto('moderators').values(backupRows).execute();
  expect(await canSignIn(username, 'a long pass phrase')).toBe(true);

  await completeRestore(stack.db, stack.settings.JOURNAL_DIRECTORY);

  expect(await canSignIn(username, 'a long pass phrase')).toBe(false);
});
