import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as en from './en';
import * as es from './es';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const source = ['app', 'components', 'config', 'demo', 'device', 'hooks', 'store', 'utils']
  .map((folder) => join(__dirname, '..', folder))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('');

test('the app uses every key', () => {
  const keyInCode = new RegExp(`(['\`])((?:${Object.keys(en).join('|')})\\..+?)\\1`, 'g');
  const used = [...source.matchAll(keyInCode)].map(
    ([, , key]) => new RegExp(`^${key.replace(/\$\{.+?\}/g, '\\w+')}(_one|_other)?$`),
  );

  const keys = flatten(en).map(([key]) => key);
  expect(keys.filter((key) => !used.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('Spanish fills in the same values as English', () => {
  const blanks = (words) =>
    Object.fromEntries(flatten(words).map(([key, text]) => [key, text.match(/\{\{\w+/g)?.sort()]));

  expect(blanks(es)).toEqual(blanks(en));
});
