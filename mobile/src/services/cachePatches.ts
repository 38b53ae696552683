import type { Page, Route, RouteReply } from '@pargar/contract';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../store/rootReducer';
import { api } from './api';
import type { ApiRequest } from './request';

type Patch = ThunkAction<void, RootState, unknown, UnknownAction>;
export type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

const cachedRequests = (state: RootState, endpoint: 'read' | 'list', route: Route): ApiRequest[] =>
  api.util.selectCachedArgsForQuery(state, endpoint).filter(({ pattern }) => pattern === route.path);

/** Changes every cached reply of a route in place, where fetching it again would cost more than it tells. */
export function patchReplies<R extends Route>(route: R, change: (reply: RouteReply<R>) => void): Patch {
  return (dispatch, getState) => {
    for (const request of cachedRequests(getState(), 'read', route)) {
      dispatch(api.util.updateQueryData('read', request, (reply) => void change(reply as RouteReply<R>)));
    }
  };
}

/** The same for each item of every cached list of a route. */
export function patchItems<R extends Route>(route: R, change: (item: ItemOf<R>) => void): Patch {
  return (dispatch, getState) => {
    for (const request of cachedRequests(getState(), 'list', route)) {
      dispatch(
        api.util.updateQueryData('list', request, ({ pages }) => {
          for (const item of pages.flatMap(({ items }) => items)) change(item as ItemOf<R>);
        }),
      );
    }
  };
}
