import { RowGroup } from '@/components/ui/Row';
import type { Scenario } from '@/lib/weekly/types';

import { ScenarioRow } from './ScenarioRow';

export function ScenarioList({ scenarios }: { scenarios: Scenario[] }) {
  return (
    <RowGroup>
      {scenarios.map((scenario) => (
        <ScenarioRow key={scenario.id} scenario={scenario} />
      ))}
    </RowGroup>
  );
}
