import { createFakeCatalogueServer, MODES } from './createServer';

const [modeName = 'fixed'] = process.argv.slice(2);
const mode = MODES.find((name) => name === modeName);
const port = Number(process.env.PORT ?? 3001);

if (mode) {
  createFakeCatalogueServer(mode).listen(port, () => {
    console.log(`Fake catalogue server (${mode}): http://localhost:${port}`);
  });
} else {
  console.error(`Unknown mode "${modeName}"; expected one of ${MODES.join(', ')}`);
  process.exitCode = 1;
}
