import 'moment/locale/sv';

export { default as domain } from '@levelpitch/domain/locales/sv/index.js';
export { default as notices } from '@levelpitch/domain/locales/sv/notices.json';
export { default as app } from '../sv.json';
