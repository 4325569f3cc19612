import 'moment/locale/ro';

export { default as domain } from '@levelpitch/domain/locales/ro/index.js';
export { default as notices } from '@levelpitch/domain/locales/ro/notices.json';
export { default as app } from '../ro.json';
