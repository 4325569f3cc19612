import 'moment/locale/ja';

export { default as domain } from '@levelpitch/domain/locales/ja/index.js';
export { default as notices } from '@levelpitch/domain/locales/ja/notices.json';
export { default as app } from '../ja.json';
