import 'moment/locale/el';

export { default as domain } from '@levelpitch/domain/locales/el/index.js';
export { default as notices } from '@levelpitch/domain/locales/el/notices.json';
export { default as app } from '../el.json';
