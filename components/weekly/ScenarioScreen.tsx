import { router } from 'expo-router';

import { NotFound } from '@/components/frame/NotFound';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useScenarioState } from '@/hooks/weekly/use-attempt';
import { useSettlement } from '@/hooks/weekly/use-settlement';
import { formatDate } from '@/lib/calendar/wording';
import { takesAnswers } from '@/lib/weekly/attempts';
import { findScenario } from '@/lib/weekly/catalog';
import type { Scenario } from '@/lib/weekly/types';
import { openingDay } from '@/lib/weekly/weeks';

import { ForMarks } from './ForMarks';
import { ForPractice } from './ForPractice';
import { Reveal } from './Reveal';
import { Workbench } from './Workbench';

function Stage({ scenario, wantsPractice }: { scenario: Scenario; wantsPractice: boolean }) {
  const state = useScenarioState(scenario.id);
  // A link can open this screen with no tabs behind it.
  useSettlement();

  if (state === 'hidden') {
    const opens = formatDate(openingDay(scenario.isoWeek), 'EEEE d MMMM yyyy');
    return (
      <Screen title="Weekly">
        <Page>
          <EmptyState icon="lock-clock" title="Not open yet" detail={`This scenario opens on ${opens}.`}>
            <Button kind="primary" label="See this week" onPress={() => router.dismissTo('/weekly')} />
          </EmptyState>
        </Page>
      </Screen>
    );
  }
  if (state === 'marking') {
    return (
      <Screen title={scenario.title}>
        <Page>
          <EmptyState icon="hourglass-empty" title="Marking your answer" detail="This takes a moment." />
        </Page>
      </Screen>
    );
  }
  if (state === 'revealed' && !wantsPractice) return <Reveal scenario={scenario} />;
  return (
    <Workbench scenario={scenario}>
      {takesAnswers(state) ? <ForMarks scenario={scenario} /> : <ForPractice scenario={scenario} />}
    </Workbench>
  );
}

/** Shows a scenario as the date allows, whichever link led here. */
export function ScenarioScreen({ id, wantsPractice = false }: { id: string; wantsPractice?: boolean }) {
  const scenario = findScenario(id);
  if (!scenario) return <NotFound title="There is no such scenario" />;
  return <Stage key={id} scenario={scenario} wantsPractice={wantsPractice} />;
}
