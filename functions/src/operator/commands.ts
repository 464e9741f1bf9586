import { parseArgs } from 'node:util';
import { z } from 'zod';
import { companyIdSchema, loginAt, type Credentials } from '@schemas/login';
import { nameSchema } from '@schemas/typed-text';
import type { Directory } from '../accounts/accounts';
import { createCompany, resetAdminPassword, setSuspended } from './companies';

const USAGE = `Usage: npm run operator -- <command> --project <Firebase project id> <options>

  create-company  --company <id> --name <name> --admin <login> --admin-name <name>
  reset-password  --admin <name@company>
  suspend         --company <id>
  resume          --company <id>`;

const OPTIONS = {
  project: { schema: z.string().min(1), wanted: 'the id of the Firebase project' },
  company: { schema: companyIdSchema, wanted: 'up to 32 Latin letters, digits and hyphens' },
  name: { schema: nameSchema, wanted: "the company's name, up to 100 characters" },
  admin: { schema: z.string().min(1), wanted: "the administrator's login, as name@company" },
  'admin-name': { schema: nameSchema, wanted: "the administrator's name, up to 100 characters" },
};

type Read = (option: keyof typeof OPTIONS) => string;

const show = ({ login, password }: Credentials): string =>
  `Login:    ${login}\nPassword: ${password}\nThe password is not shown again.`;

const COMMANDS: Record<string, (directory: Directory, read: Read) => Promise<string>> = {
  async 'create-company'(directory, read) {
    const company = { id: read('company'), name: read('name') };
    const login = loginAt(company.id, read('admin'));
    if (!login)
      throw new Error(`--admin needs a login in Latin letters, such as irina@${company.id}.`);
    return show(
      await createCompany(directory, company, { login, displayName: read('admin-name') }),
    );
  },
  async 'reset-password'(directory, read) {
    return show(await resetAdminPassword(directory, read('admin')));
  },
  async suspend(directory, read) {
    await setSuspended(directory, read('company'), true);
    return 'The company is suspended, and all of its accounts are signed out.';
  },
  async resume(directory, read) {
    await setSuspended(directory, read('company'), false);
    return 'The company is open. Its people can sign in again.';
  },
};

/** Runs a command line and returns what to print. */
export async function runCommand(
  args: string[],
  connect: (projectId: string) => Directory,
): Promise<string> {
  if (args.length === 0 || args.includes('--help')) return USAGE;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(Object.keys(OPTIONS).map((name) => [name, { type: 'string' }])),
  });
  const [name = '', stray] = positionals;
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(`Unknown command "${name}".\n\n${USAGE}`);
  if (stray) throw new Error(`Unexpected "${stray}". Put a value that has spaces in quotes.`);

  const read: Read = (option) => {
    const { schema, wanted } = OPTIONS[option];
    const parsed = schema.safeParse(values[option]);
    if (!parsed.success) throw new Error(`--${option} needs ${wanted}.`);
    return parsed.data;
  };
  return COMMANDS[name]!(connect(read('project')), read);
}
