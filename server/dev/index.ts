import { OperatorError } from '../src/errors.ts';
import { runMain } from '../src/runMain.ts';
import { createDatabaseIfMissing, parseDevEnv } from './databases.ts';
import { runDevServer } from './runDevServer.ts';

await runMain(async () => {
  if (process.env.NODE_ENV === 'production') {
    throw new OperatorError(
      'NODE_ENV is "production", and the dev server loads samples. Run "npm start".',
    );
  }
  const env = parseDevEnv();
  await createDatabaseIfMissing(env.DATABASE_URL);
  await runDevServer(env);
});
