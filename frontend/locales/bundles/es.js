import 'moment/locale/es';

export { default as domain } from '@levelpitch/domain/locales/es/index.js';
export { default as notices } from '@levelpitch/domain/locales/es/notices.json';
export { default as app } from '../es.json';
