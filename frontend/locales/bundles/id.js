import 'moment/locale/id';

export { default as domain } from '@levelpitch/domain/locales/id/index.js';
export { default as notices } from '@levelpitch/domain/locales/id/notices.json';
export { default as app } from '../id.json';
