import type { ImportSummary } from '../catalogue/import/applyImportFile.ts';

export function printImportSummary({ counts, warnings }: ImportSummary): void {
  for (const warning of warnings) console.warn(`Warning: ${warning}`);
  for (const [name, { added, updated, unchanged, deleted }] of Object.entries(counts)) {
    console.log(
      `${name}: ${added} added, ${updated} updated, ${unchanged} unchanged, ${deleted} deleted`,
    );
  }
}
