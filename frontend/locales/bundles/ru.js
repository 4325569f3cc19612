import 'moment/locale/ru';

export { default as domain } from '@levelpitch/domain/locales/ru/index.js';
export { default as notices } from '@levelpitch/domain/locales/ru/notices.json';
export { default as app } from '../ru.json';
