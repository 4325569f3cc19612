import 'moment/locale/nb';

export { default as domain } from '@levelpitch/domain/locales/nb/index.js';
export { default as notices } from '@levelpitch/domain/locales/nb/notices.json';
export { default as app } from '../nb.json';
