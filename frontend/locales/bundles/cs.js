import 'moment/locale/cs';

export { default as domain } from '@levelpitch/domain/locales/cs/index.js';
export { default as notices } from '@levelpitch/domain/locales/cs/notices.json';
export { default as app } from '../cs.json';
