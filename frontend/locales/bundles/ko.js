import 'moment/locale/ko';

export { default as domain } from '@levelpitch/domain/locales/ko/index.js';
export { default as notices } from '@levelpitch/domain/locales/ko/notices.json';
export { default as app } from '../ko.json';
