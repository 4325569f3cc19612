import 'moment/locale/en-gb';

export { default as domain } from '@levelpitch/domain/locales/en/index.js';
export { default as notices } from '@levelpitch/domain/locales/en/notices.json';
export { default as app } from '../en.json';
