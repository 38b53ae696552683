export { requireReachable } from './blocks';
export { nameOfUser, reachableBy } from './profiles';
