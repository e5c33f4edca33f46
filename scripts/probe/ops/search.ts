import { matchesFor } from '@/lib/dictionary/listing';

const ROWS = 10;

export default ({ query }: { query: string }) => ({
  names: matchesFor(query)
    .rows.slice(0, ROWS)
    .map((row) => row.command.name),
});
