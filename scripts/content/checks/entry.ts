import type { CommandSource } from '../command-schema';
import { exampleFaults, tableFaults } from './flags';
import type { Fault, Library } from './library';

const LEAST_FLAGS = { usual: 3, mostUsed: 8 };
const LEAST_EXAMPLES = { plain: 1, usual: 3, mostUsed: 6 };
/** A manual with this many spellings has more than enough flags that people really use. */
const RICH_MANUAL = { usual: 12, mostUsed: 40 };
const SHARED_MANUAL_OVERLAP = 0.8;

/** A manual that also covers other commands, as gzip's covers zcat, says nothing of how many flags are the entry's own. */
function spellingsOffered(entry: CommandSource, library: Library): number {
  const own = library.snapshotOf(entry.name)?.flags ?? [];
  const isShared = [...library.entries.values()].some((other) => {
    const theirs =
      other !== entry && other.package === entry.package && library.snapshotOf(other.name)?.flags;
    return theirs && own.filter((flag) => theirs.includes(flag)).length >= own.length * SHARED_MANUAL_OVERLAP;
  });
  return isShared ? 0 : own.length;
}

function* countFaults(entry: CommandSource, library: Library): Generator<Fault> {
  const offered = spellingsOffered(entry, library);
  const taught = entry.flags.length + entry.subcommands.reduce((sum, { flags }) => sum + 1 + flags.length, 0);
  const rank = entry.tier === 1 && offered >= RICH_MANUAL.mostUsed ? 'mostUsed' : 'usual';
  if (offered >= RICH_MANUAL[rank] && taught < LEAST_FLAGS[rank]) {
    yield [
      'flags',
      `has ${taught}, and needs ${LEAST_FLAGS[rank]} since the manual lists ${offered} spellings`,
    ];
  }
  const leastExamples = LEAST_EXAMPLES[taught < LEAST_FLAGS.usual ? 'plain' : rank];
  if (entry.examples.length < leastExamples)
    yield ['examples', `has ${entry.examples.length}, and needs ${leastExamples}`];
}

function* nameFaults(entry: CommandSource, library: Library): Generator<Fault> {
  const links = {
    related: entry.related,
    twins: entry.twins,
    successor: entry.successor ? [entry.successor] : [],
  };
  for (const [field, names] of Object.entries(links)) {
    for (const name of names) {
      if (name === entry.name) yield [field, 'names the entry itself'];
      else if (!library.entries.has(name)) yield [field, `${name} has no entry`];
    }
  }
  for (const alias of entry.aliases) {
    const rival = [...library.entries.values()].find(
      (other) => other.name === alias || (other !== entry && other.aliases.includes(alias)),
    );
    if (rival) yield ['aliases', `${alias} also belongs to ${rival.name}`];
  }
}

function* snapshotFaults(entry: CommandSource, library: Library): Generator<Fault> {
  const recorded = library.snapshotOf(entry.name)?.package ?? 'none';
  if (recorded !== entry.package)
    yield ['package', `the snapshot does not match: run pnpm content:snapshot ${entry.name}`];
}

export function entryFaults(entry: CommandSource, library: Library): Fault[] {
  const checks = [snapshotFaults, tableFaults, exampleFaults, countFaults, nameFaults];
  return checks.flatMap((check) => [...check(entry, library)]);
}
