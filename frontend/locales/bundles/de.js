import 'moment/locale/de';

export { default as domain } from '@levelpitch/domain/locales/de/index.js';
export { default as notices } from '@levelpitch/domain/locales/de/notices.json';
export { default as app } from '../de.json';
