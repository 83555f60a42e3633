#!/usr/bin/env node
import { id, instant } from '@dlt/domain/contract/values';
import { program } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { explain } from './explain';
import {
  databaseOption,
  DEMO_DATABASE,
  parsedAs,
  TOWN_DATABASE,
  wholeNumber,
  withServerOptions,
} from './options';

// Each command loads its own code, so that help and the small tools start at once.

program
  .name('driving-lessons-taxi')
  .description('Taxi rides and driving lessons for one town, with live tracking.')
  .version(manifest.version);

withServerOptions(program.command('demo'))
  .description('try the app with sample accounts and simulated drivers')
  .addOption(databaseOption(` (default: "${DEMO_DATABASE}")`))
  .option('--no-simulation', 'leave out the simulated drivers and instructors')
  .action(async (options) => (await import('./demo')).runDemo(options));

withServerOptions(program.command('serve'), { ownTown: true })
  .description('run the real service')
  .addOption(databaseOption().default(TOWN_DATABASE))
  .option('--workers <count>', 'how many processes to run, on PostgreSQL', wholeNumber(1, 64), 1)
  .option(
    '--metrics-port <number>',
    'serve /metrics on this port of 127.0.0.1',
    wholeNumber(1, 65_535),
  )
  .action(async (options) => (await import('./serve')).runService(options));

withServerOptions(program.command('stand-in'))
  .description('run the server on a clock that you advance, for tests')
  .addOption(databaseOption(' (default: in memory)'))
  .option('--empty', 'seed no accounts')
  .option(
    '--now <instant>',
    'set the clock',
    parsedAs(instant, 'Write it as 2027-01-11T06:00:00Z.'),
  )
  .option('--real-clock', 'let the clock run')
  .action(async (options) => (await import('./standIn')).runStandIn(options));

program
  .command('region')
  .description("prepare a town's map and addresses")
  .command('import')
  .description('make a region from an OpenStreetMap extract')
  .argument('<file>', 'an .osm.pbf file')
  .requiredOption('--out <path>', 'where to write the region')
  .requiredOption('--name <name>', "the town's name")
  .requiredOption('--time-zone <zone>', 'such as Europe/London')
  .requiredOption('--currency <code>', 'such as GBP')
  .requiredOption('--country <code>', 'such as GB')
  .action(async (file, options) => (await import('./region')).runImport({ file, ...options }));

const operator = program.command('operator').description('choose who reviews providers');
for (const [name, granted, description] of [
  ['grant', true, 'make someone an operator'],
  ['revoke', false, 'take that grant back'],
] as const) {
  operator
    .command(name)
    .description(description)
    .argument(
      '<user-id>',
      'as Settings shows it',
      parsedAs(id, 'Copy it from Settings in the app.'),
    )
    .addOption(databaseOption().default(TOWN_DATABASE))
    .action(async (userId, { database }) =>
      (await import('./operator')).setOperator(database, userId, granted),
    );
}

program
  .command('backup <file>')
  .description('write the whole database to one file, even while the server runs')
  .addOption(databaseOption().default(TOWN_DATABASE))
  .action(async (file, { database }) => (await import('./backup')).runBackup(file, database));

program
  .command('restore <file>')
  .description('fill a new database, of either kind, from a backup')
  .addOption(databaseOption().default(TOWN_DATABASE))
  .action(async (file, { database }) => (await import('./backup')).runRestore(file, database));

await program.parseAsync().catch((error) => program.error(`error: ${explain(error)}`));
process.exit();
