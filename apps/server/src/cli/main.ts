#!/usr/bin/env node
import { instant } from '@dlt/domain/contract/values';
import { program } from 'commander';
import { SetupError } from '../runtime/setupError';
import { parsedAs, withServerOptions } from './options';
import { runStandIn } from './standIn';

program.name('driving-lessons-taxi');

withServerOptions(program.command('stand-in'))
  .description('run the server in memory on a clock that you advance, for tests')
  .option('--empty', 'seed no accounts')
  .option(
    '--now <instant>',
    'set the clock',
    parsedAs(instant, 'Write it as 2027-01-11T06:00:00Z.'),
  )
  .option('--real-clock', 'let the clock run')
  .action(runStandIn);

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
});
