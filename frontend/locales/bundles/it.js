import 'moment/locale/it';

export { default as domain } from '@levelpitch/domain/locales/it/index.js';
export { default as notices } from '@levelpitch/domain/locales/it/notices.json';
export { default as app } from '../it.json';
