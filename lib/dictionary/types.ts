import type { Level } from '@/lib/progress/levels';

import type { CategoryId } from './categories';

/** What a list row needs. These are the only entries evaluated at start-up. */
export type CommandSummary = {
  /** The command's name: stable, whatever is added around it. */
  id: string;
  name: string;
  categoryId: CategoryId;
  summary: string;
  level: Level;
  /** 1: among the 150 most used. 2: well known. 3: specialist. */
  tier: 1 | 2 | 3;
  aliases: string[];
};

export type Flag = {
  /** Every spelling, comma-separated: "-r, -R, --recursive". */
  flag: string;
  /** The value's placeholder. In brackets, "[WHEN]", it is optional and must be attached. */
  value?: string;
  meaning: string;
};

export type Subcommand = { name: string; meaning: string; flags: Flag[] };

export type Example = { code: string; explain: string; destructive: boolean };

export type CommandDetail = {
  syntax: string;
  description: string;
  flags: Flag[];
  subcommands: Subcommand[];
  examples: Example[];
  tips: string[];
  relatedIds: string[];
  successorId?: string;
  /** The package and version whose manual lists these flags. Absent when unchecked. */
  checkedAgainst?: string;
};

export type Command = CommandSummary & CommandDetail;

export type ComparisonCard = {
  id: string;
  title: string;
  commandIds: string[];
  rows: { aspect: string; values: string[] }[];
};
