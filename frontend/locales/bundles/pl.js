import 'moment/locale/pl';

export { default as domain } from '@levelpitch/domain/locales/pl/index.js';
export { default as notices } from '@levelpitch/domain/locales/pl/notices.json';
export { default as app } from '../pl.json';
