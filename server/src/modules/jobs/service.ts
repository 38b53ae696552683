export { latestMovedApplication } from './applications';
export { getCareer } from './careers';
export { getEmployer } from './employers';
export { countJobs, listJobs, newestJobs } from './lists';
export { getJob } from './reading';
