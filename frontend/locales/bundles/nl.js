import 'moment/locale/nl';

export { default as domain } from '@levelpitch/domain/locales/nl/index.js';
export { default as notices } from '@levelpitch/domain/locales/nl/notices.json';
export { default as app } from '../nl.json';
