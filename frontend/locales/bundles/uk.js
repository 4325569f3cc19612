import 'moment/locale/uk';

export { default as domain } from '@levelpitch/domain/locales/uk/index.js';
export { default as notices } from '@levelpitch/domain/locales/uk/notices.json';
export { default as app } from '../uk.json';
