import { importRegion } from '../region/import';
import type { ImportOptions } from '../region/importOptions';

export async function runImport(options: ImportOptions): Promise<void> {
  let shown = '';
  const { name, streets, addresses, places, buildings } = await importRegion(
    options,
    ({ step, fraction }) => {
      const line = `${String(Math.floor(fraction * 10) * 10).padStart(3)}%  ${step}`;
      if (line !== shown) console.error((shown = line));
    },
  );
  console.log(
    `Wrote ${name} to ${options.out}: ${streets} streets, ${addresses} addresses, ${places} places and ${buildings} buildings.`,
  );
}
