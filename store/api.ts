import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Repositories } from '@/database/Database';
import type { AppDependencies } from '@/services/AppDependencies';

/** Each feature injects its endpoints from its own file. */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: ['Business', 'Contact', 'Order'],
  endpoints: () => ({}),
});

type QueryFn<Arg, Result> = (
  arg: Arg,
  queryApi: BaseQueryApi,
) => Promise<{ data: Result } | { error: SerializedError }>;

/** Returns a `queryFn` that calls `service` with the store's dependencies. */
export function callService<Arg, Result>(
  service: (dependencies: AppDependencies, arg: Arg) => Promise<Result>,
): QueryFn<Arg, Result> {
  return async (arg, { extra }) => {
    try {
      // RTK Query types the thunk's extra argument as unknown; createAppStore passes AppDependencies.
      return { data: await service(extra as AppDependencies, arg) };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}

/** Returns a `queryFn` for a service without a result. RTK Query rejects undefined data, so its data is null. */
export function runCommand<Arg>(
  service: (dependencies: AppDependencies, arg: Arg) => Promise<void>,
): QueryFn<Arg, null> {
  return callService(async (dependencies, arg) => {
    await service(dependencies, arg);
    return null;
  });
}

/** Returns a `queryFn` that only reads from the repositories. */
export function readDatabase<Arg, Result>(
  operation: (repositories: Repositories, arg: Arg) => Promise<Result>,
): QueryFn<Arg, Result> {
  return callService(({ database }, arg) => database.read((repositories) => operation(repositories, arg)));
}
