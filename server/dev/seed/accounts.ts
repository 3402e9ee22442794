import { generateToken } from '../../src/auth/secrets.js';
import { signUp } from '../../src/auth/service.js';
import type { StorageContext } from '../../src/context.js';
import type { Database } from '../../src/database/connection.js';
import { grantModeratorRole } from '../../src/users/queries.js';
import { updateProfile } from '../../src/users/service.js';
import { uploadAsset } from './assets.js';

type DemoAccount = {
  handle: string;
  displayName: string;
  bio?: string;
  avatarFile?: string;
  loginEmail?: string;
};

const DEMO_PASSWORD = 'swingtag-demo';

const CREATORS: DemoAccount[] = [
  {
    handle: 'mia_fit',
    displayName: 'Mia Laurent',
    bio: 'Big knits, tall boots and anything that moves in the wind.',
    avatarFile: 'green-pleats.jpg',
    loginEmail: 'mia@example.com',
  },
  {
    handle: 'lena_edit',
    displayName: 'Lena Marsh',
    bio: 'Thirty pieces, worn on repeat. Codes are in the tags.',
    avatarFile: 'camel-trench.jpg',
    loginEmail: 'lena@example.com',
  },
  {
    handle: 'amara_wears',
    displayName: 'Amara Okafor',
    bio: 'Tailoring, turned all the way up.',
    avatarFile: 'red-suit.jpg',
  },
  {
    handle: 'ruth_in_colour',
    displayName: 'Ruth Ellery',
    bio: 'Retired from beige.',
    avatarFile: 'cobalt-coat.jpg',
  },
  {
    handle: 'sofia_sol',
    displayName: 'Sofía Marín',
    bio: 'Dressed for the market, all year round.',
    avatarFile: 'yellow-sundress.jpg',
  },
  {
    handle: 'kai_layers',
    displayName: 'Kai Mori',
    bio: 'Old leather, new trousers.',
    avatarFile: 'leather-jacket.jpg',
  },
  {
    handle: 'noor_styles',
    displayName: 'Noor Haddad',
    bio: 'Workwear that still has plans after six.',
    avatarFile: 'checked-blazer.jpg',
  },
  {
    handle: 'theo_daily',
    displayName: 'Theo Grant',
    bio: 'Clothes that get better with age.',
    avatarFile: 'chore-jacket.jpg',
  },
  {
    handle: 'yuna_street',
    displayName: 'Yuna Park',
    bio: 'Soft colours, serious pockets.',
    avatarFile: 'lilac-puffer.jpg',
  },
  {
    handle: 'jo_denim',
    displayName: 'Jo Whitaker',
    bio: 'There is no such thing as too much denim.',
    avatarFile: 'double-denim.jpg',
  },
];

const MODERATOR = {
  handle: 'mod_robin',
  displayName: 'Robin Hale',
  loginEmail: 'moderator@example.com',
};

const VOTER_NAMES = `Ada Quinn, Bea Novak, Cleo Adler, Dev Rao, Elif Kaya, Finn Doyle, Gia Russo,
  Hana Sato, Ines Costa, Jude Abara, Kira Volk, Luca Ferri, Maya Stern, Nico Blanc, Omar Said,
  Pia Lund, Remy Roux, Sana Malik, Tess Byrne, Uma Nair, Vera Holm, Wren Ellis, Xavi Pons,
  Yara Nasser, Zoe Clarke, Aiko Ueda, Bram Visser, Cora Flynn, Dara Osei, Esme Ward`;

const VOTERS = VOTER_NAMES.split(/,\s+/).map((displayName) => ({
  handle: displayName.toLowerCase().replace(' ', '_'),
  displayName,
}));

async function createAccount(
  context: StorageContext,
  { handle, displayName, bio, avatarFile, loginEmail }: DemoAccount,
) {
  const { user } = await signUp(context.db, {
    email: loginEmail ?? `${handle}@example.com`,
    password: loginEmail ? DEMO_PASSWORD : generateToken(),
  });
  const avatarMediaId = avatarFile && (await uploadAsset(context, user.id, 'avatar', avatarFile));
  await updateProfile(context, user.id, { handle, displayName, bio: bio ?? null, avatarMediaId });
  return { name: handle, id: user.id };
}

export async function seedAccounts(context: StorageContext) {
  const creators = await Promise.all(CREATORS.map((account) => createAccount(context, account)));
  const voters = await Promise.all(VOTERS.map((account) => createAccount(context, account)));
  const moderator = await createAccount(context, MODERATOR);
  await grantModeratorRole(context.db, MODERATOR.loginEmail);
  // The first proof of an address clears its password, which would end the demo sign-in.
  await context.db.updateTable('users').set({ emailVerifiedAt: new Date() }).execute();
  return { creators, voters, moderator };
}

export async function printDemoLogins(db: Database) {
  const loginEmails = [...CREATORS, MODERATOR].flatMap((account) => account.loginEmail ?? []);
  const users = await db
    .selectFrom('users')
    .select(['email', 'handle'])
    .where('email', 'in', loginEmails)
    .orderBy('email')
    .execute();
  for (const { email, handle } of users) {
    console.log(`Demo login: ${email} / ${DEMO_PASSWORD} (@${handle})`);
  }
}
