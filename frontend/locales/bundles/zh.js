import 'moment/locale/zh-cn';

export { default as domain } from '@levelpitch/domain/locales/zh/index.js';
export { default as notices } from '@levelpitch/domain/locales/zh/notices.json';
export { default as app } from '../zh.json';
