export {
  defineSubmissionKind,
  eraseSubmissionsOf,
  seesUnpublished,
  type Viewer,
  withdrawSubmission,
} from './owners';
export { addressingOf, SUBMITTED_COLUMNS, toSubmitted } from './replies';
export { takeDown } from './review';
