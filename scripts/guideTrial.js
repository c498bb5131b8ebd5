// Puts the guide's real prompts in files, for any model to answer, and judges the answers with the
// app's own checks. It makes no request. docs/guide.md gives the method.
import { program } from 'commander';
import { InputError } from '../pipeline/InputError.js';
import { scoreCases, writeCases } from './guideTrial/cases.js';
import { stepThroughViews } from './guideTrial/views.js';
import { BUNDLED_REGISTER } from './lib/paths.js';

program.name('node scripts/guideTrial.js').description('Try the guide’s prompts on a model.');

const command = (name, description, run) =>
  program
    .command(name)
    .description(description)
    .requiredOption('--in <dir>', 'the folder of prompts and answers')
    .action(async (options) => console.log(await run(options)));
const REGISTER = ['--db <file>', 'a built register', BUNDLED_REGISTER];
const CASES = [
  '--cases <file>',
  'JSON: a list of { refNumber, view, sourceIds, quotes, supported, misread, mistake }',
];

command('ask', 'write the second-reading prompts for some cases', writeCases)
  .requiredOption(...CASES)
  .requiredOption('--nominations <dir>', 'PDFs whose names begin with their reference numbers')
  .option(...REGISTER);

command('score', 'count the cases that the answers make Facts', scoreCases).requiredOption(
  ...CASES,
);

command(
  'views',
  'write the next prompt of six fresh views, and at last the views',
  stepThroughViews,
)
  .requiredOption('--place <refNumber>', 'the place')
  .requiredOption('--pdf <file>', 'its nomination')
  .option(...REGISTER);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError) && !error.syscall) throw error;
  program.error(`Error: ${error.message}`);
}
