import 'moment/locale/hr';

export { default as domain } from '@levelpitch/domain/locales/hr/index.js';
export { default as notices } from '@levelpitch/domain/locales/hr/notices.json';
export { default as app } from '../hr.json';
