import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderIcons } from './renderIcons';

for (const [fileName, png] of Object.entries(renderIcons())) {
  const outputPath = join('assets', fileName);
  writeFileSync(outputPath, png);
  console.log(`Wrote ${outputPath}`);
}
