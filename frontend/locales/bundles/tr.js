import 'moment/locale/tr';

export { default as domain } from '@levelpitch/domain/locales/tr/index.js';
export { default as notices } from '@levelpitch/domain/locales/tr/notices.json';
export { default as app } from '../tr.json';
