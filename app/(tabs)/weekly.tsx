import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { LevelUpBanner } from '@/components/progress/LevelUpBanner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row, RowGroup } from '@/components/ui/Row';
import { Page, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { openArchive, openScenario } from '@/components/weekly/links';
import { ScenarioList } from '@/components/weekly/ScenarioList';
import { WeekPanel } from '@/components/weekly/WeekPanel';
import { WeekRules } from '@/components/weekly/WeekRules';
import { firstUnanswered, idsUnseen } from '@/lib/weekly/attempts';
import { findScenario, findWeek, weeksBefore } from '@/lib/weekly/catalog';
import type { Week } from '@/lib/weekly/types';
import { weekOf } from '@/lib/weekly/weeks';
import { counted } from '@/lib/wording';
import { useToday } from '@/store/today';
import { noteWeekSeen, useWeekly } from '@/store/weekly';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

function Scenarios({ week }: { week: Week }) {
  const today = useToday();
  const record = useWeekly();
  const unanswered = firstUnanswered(record, week.id, today);
  const next = unanswered ?? idsUnseen(record, today)[0];
  return (
    <Section title="Scenarios">
      <ScenarioList scenarios={week.scenarios} />
      {next && (
        <Button
          kind="primary"
          label={unanswered ? `Solve scenario ${next.slice(-1)}` : 'See your result'}
          onPress={() => openScenario(next)}
        />
      )}
    </Section>
  );
}

export default function Weekly() {
  const today = useToday();
  const weekId = weekOf(today);
  const week = findWeek(weekId);
  const [showsRules, setShowsRules] = useState(false);
  const earlierResults = idsUnseen(useWeekly(), today)
    .flatMap((id) => findScenario(id) ?? [])
    .filter(({ isoWeek }) => isoWeek !== weekId);
  useFocusEffect(useCallback(() => noteWeekSeen(weekId), [weekId]));

  const archive = (
    <RowGroup>
      <Row
        icon="inventory-2"
        title="Archive"
        detail={`${counted(weeksBefore(weekId).length, 'past week')} to practise`}
        onPress={openArchive}
      />
    </RowGroup>
  );
  return (
    <Screen
      title="Weekly"
      actions={
        <IconButton icon="help-outline" label="How weekly tasks work" onPress={() => setShowsRules(true)} />
      }
    >
      <Page className={week && 'max-w-5xl'}>
        <LevelUpBanner />
        {earlierResults.length > 0 && (
          <Section title="Your results are in">
            <ScenarioList scenarios={earlierResults} />
          </Section>
        )}
        {week ? (
          <Columns
            first={<WeekPanel week={week} />}
            second={
              <>
                <Scenarios week={week} />
                {archive}
              </>
            }
          />
        ) : (
          <>
            <EmptyState
              icon="event-busy"
              title="No scenarios this week; update the app"
              detail="New weeks come with updates. Past ones are still there to practise."
            />
            {archive}
          </>
        )}
      </Page>
      {showsRules && <WeekRules onClose={() => setShowsRules(false)} />}
    </Screen>
  );
}
