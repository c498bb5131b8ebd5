import { program } from 'commander';
import { InputError } from './InputError.js';

program.name('node pipeline/cli.js').description('Download, build and query the register.');

// Commands load their own modules, so that `query` starts quickly and runs under --jitless.
program
  .command('build')
  .description('turn a source folder into the database')
  .requiredOption('--from <dir>', 'the source folder')
  .requiredOption('--out <file>', 'the database to write')
  .action(async ({ from, out }) => {
    const { buildRegister } = await import('./buildRegister.js');
    console.log(await buildRegister(from, out));
  });

program
  .command('query')
  .description("answer JSON lines on standard input through the app's own services")
  .requiredOption('--db <file>', 'a built database')
  .action(async ({ db }) => {
    const { answerQueries } = await import('./answerQueries.js');
    await answerQueries(db, process.stdin, process.stdout);
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  program.error(`Error: ${error.message}`);
}
