// Once for all files, since a build would remove the files that another's server is loading.
export { buildServer as setup } from '../../../dev/serverProcess';
