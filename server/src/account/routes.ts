import { userSchema } from '@binnacle/protocol';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { loadUser } from './users';

export function accountRoutes(api: Api, { db }: Context): void {
  api.get('/me', { schema: { response: { 200: userSchema } } }, ({ caller }) =>
    loadUser(db, caller.userId),
  );
}
