export { latestMovedApplication } from './applications';
export { countJobs, newestJobs } from './lists';
