import 'moment/locale/ar-ly';

export { default as domain } from '@levelpitch/domain/locales/ar/index.js';
export { default as notices } from '@levelpitch/domain/locales/ar/notices.json';
export { default as app } from '../ar.json';
