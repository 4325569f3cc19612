import 'moment/locale/pt';

export { default as domain } from '@levelpitch/domain/locales/pt/index.js';
export { default as notices } from '@levelpitch/domain/locales/pt/notices.json';
export { default as app } from '../pt.json';
