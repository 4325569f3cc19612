import 'moment/locale/da';

export { default as domain } from '@levelpitch/domain/locales/da/index.js';
export { default as notices } from '@levelpitch/domain/locales/da/notices.json';
export { default as app } from '../da.json';
