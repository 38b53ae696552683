export { requireReachable } from './blocks';
export { nameOrUnnamed } from './item';
export { nameOfUser, reachableBy } from './profiles';
