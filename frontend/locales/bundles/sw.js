import 'moment/locale/sw';

export { default as domain } from '@levelpitch/domain/locales/sw/index.js';
export { default as notices } from '@levelpitch/domain/locales/sw/notices.json';
export { default as app } from '../sw.json';
