import type { Centre } from '../../src/catalogue/schemas.ts';

/** A centre as an import file holds it. The import assigns `updatedAt`. */
export type CentreInput = Omit<Centre, 'updatedAt'>;
