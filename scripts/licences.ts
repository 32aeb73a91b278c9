// Lists the app's libraries by licence, for About: npm run make:licences
import { readdirSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';
import { writeTable } from './write-table';

const NOTICE = /^\s*Copyright (\(c\)|©|\d{4}).*$/im;

const libraries = Object.keys(dependencies).map((name) => {
  const read = (file: string): string =>
    readFileSync(`node_modules/${name}/${file}`, 'utf8');
  // A font package keeps the font's licence in a second file.
  const file = readdirSync(`node_modules/${name}`).findLast((each) =>
    /^licen[cs]e/i.test(each)
  );
  const text = file ? read(file) : '';
  const licence: string = JSON.parse(read('package.json')).license;
  return {
    name,
    licence: licence.replace(/^.* AND /, ''),
    notice:
      NOTICE.exec(text)?.[0]
        .replace(/\s*<.*>/, '')
        .trim() ?? '',
    terms: text
      .replace(NOTICE, '')
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.replace(/\s+|-{4,}/g, ' ').trim())
      .filter(Boolean)
      .join('\n\n'),
  };
});

const distinct = (values: string[]): string[] => [...new Set(values)].sort();

const NOT_SHIPPED = {
  phone: ['maplibre-gl', 'react-dom', 'react-native-web'],
  browser: ['react-native-maps'],
};

for (const [platform, left] of Object.entries(NOT_SHIPPED)) {
  const shipped = libraries.filter(({ name }) => !left.includes(name));
  writeTable(
    `src/features/more/data/licences-${platform}.json`,
    distinct(shipped.map((each) => each.licence)).map((licence) => {
      const own = shipped.filter((each) => each.licence === licence);
      return {
        licence,
        terms: own.find((each) => each.terms)?.terms ?? '',
        packages: distinct(own.map((each) => each.notice)).map((notice) => ({
          notice,
          names: own
            .filter((each) => each.notice === notice)
            .map((each) => each.name)
            .join(', '),
        })),
      };
    })
  );
}
