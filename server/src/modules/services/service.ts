export { waitingQuoteOf } from './queries';
