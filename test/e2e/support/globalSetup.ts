export { buildPreview as default } from '../../../dev/builtPreview';
