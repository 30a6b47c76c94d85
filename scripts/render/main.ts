import { parseRenderArguments } from './parseRenderArguments';
import { renderToFile } from './renderToFile';

async function main(): Promise<void> {
  const request = parseRenderArguments(process.argv.slice(2));
  // A terminal redraws one line; a log gets a line per step.
  const [stepPercent, lineEnd] = process.stderr.isTTY ? [1, '\r'] : [10, '\n'];
  let shownPercent = 0;

  console.error(`Rendering on the ${request.engine} engine`);
  await renderToFile(request, (progress) => {
    const percent = Math.floor((progress * 100) / stepPercent) * stepPercent;
    if (percent > shownPercent) process.stderr.write(`${percent}%${lineEnd}`);
    shownPercent = percent;
  });
  console.error(`Wrote ${request.filePath}`);
}

main().catch((error: unknown) => {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
