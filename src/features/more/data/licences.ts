export { default as LICENCES } from './licences-phone.json';
