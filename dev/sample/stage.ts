import { accountRoutes } from '@pargar/contract';
import { setRole, signIn } from '../../server/src/modules/accounts/service';
import type { RunningServer } from '../../server/src/server';
import { type Client, createClient } from '../apiClient';
import type { Login } from '../logins';

export type Actor = Client & { id: string; token: string };

/** Sample content goes in as people's does: through the API, by someone signed in. */
export interface Stage {
  url: string;
  as(login: Login): Promise<Actor>;
}

export function createStage({ url, ctx }: Pick<RunningServer, 'url' | 'ctx'>): Stage {
  return {
    url,
    async as({ role, email, displayName }) {
      const { token, user } = await signIn(ctx, { email });
      const client = createClient(url, token);
      if (user.role !== role) await setRole(ctx, user.id, role);
      if (!user.displayName) await client.call(accountRoutes.updateMe, { body: { displayName } });
      return { ...client, id: user.id, token };
    },
  };
}
