export { redirectSystemPath } from '../features/spots/import/file-links';
