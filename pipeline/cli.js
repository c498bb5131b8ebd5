import { InvalidArgumentError, program } from 'commander';
import { InputError } from './InputError.js';

program.name('node pipeline/cli.js').description('Download, build and query the register.');

// Commands load their own modules, so that `query` starts quickly and runs under --jitless.
program
  .command('download')
  .description('fill a source folder from the Park Service, or finish an interrupted download')
  .requiredOption('--to <dir>', 'the source folder')
  .option('--streets', "also fetch every county's streets and water (several GB)")
  .action(async ({ to, streets }) => {
    const { downloadRegister } = await import('./download/downloadRegister.js');
    console.log(await downloadRegister(to, { streets }));
  });

function toCount(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number above zero.');
  return Number(text);
}

program
  .command('gather')
  .description("add each place's nomination opening and federal details, or carry on doing so")
  .requiredOption('--in <dir>', 'the source folder')
  .option('--limit <count>', 'stop after this many places', toCount)
  .action(async ({ in: dir, limit }) => {
    const { gatherPlaces } = await import('./gather/gatherPlaces.js');
    console.log(await gatherPlaces(dir, { limit }));
  });

program
  .command('build')
  .description('turn a source folder into the database')
  .requiredOption('--from <dir>', 'the source folder')
  .requiredOption('--out <file>', 'the database to write')
  .action(async ({ from, out }) => {
    const { buildRegister } = await import('./buildRegister.js');
    const { buildGroundAside } = await import('./basemap/groundThread.js');
    console.log(await buildRegister(from, out, { makeGround: buildGroundAside }));
  });

program
  .command('query')
  .description("answer JSON lines on standard input through the app's own services")
  .requiredOption('--db <file>', 'a built database')
  .action(async ({ db }) => {
    const { answerQueries } = await import('./answerQueries.js');
    const allAnswered = await answerQueries(db, process.stdin, process.stdout);
    if (!allAnswered) process.exitCode = 1;
  });

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, such as writing to a full disk, explains itself too.
  if (!(error instanceof InputError) && !error.syscall) throw error;
  program.error(`Error: ${error.message}`);
}
