import fs from 'node:fs';
import path from 'node:path';

/** Returns the text of each JavaScript file under `directory`, tests excluded. */
export const readSourceFiles = directory => {
  const root = path.join(__dirname, '..', directory);
  return fs
    .readdirSync(root, {recursive: true})
    .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map(name => fs.readFileSync(path.join(root, name), 'utf8'));
};
