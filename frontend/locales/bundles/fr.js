import 'moment/locale/fr';

export { default as domain } from '@levelpitch/domain/locales/fr/index.js';
export { default as notices } from '@levelpitch/domain/locales/fr/notices.json';
export { default as app } from '../fr.json';
