export { default as LICENCES } from './licences-browser.json';
