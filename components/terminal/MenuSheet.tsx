import { router } from 'expo-router';

import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { StateTag } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import { DRILL_IDS, DRILLS, type DrillId } from '@/lib/terminal/coaching/drills';
import type { TerminalTab } from '@/lib/terminal/tabs';
import { useCoaching } from '@/store/terminal/coaching';

type Props = {
  tab?: TerminalTab;
  onDrill: (id: DrillId) => void;
  onEdit: (tab: TerminalTab) => void;
  onReset: () => void;
  onClose: () => void;
};

export function MenuSheet({ tab, onDrill, onEdit, onReset, onClose }: Props) {
  const done = useCoaching((record) => record.doneDrills);
  const closeThen = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title="Terminal" onClose={onClose}>
      <Section title="Drills">
        {tab?.kind === 'virtual' ? (
          <RowGroup>
            {DRILL_IDS.map((id) => (
              <Row
                key={id}
                title={DRILLS[id].title}
                detail={DRILLS[id].summary}
                trailing={done.includes(id) ? <StateTag label="Done" tone="good" /> : undefined}
                onPress={closeThen(() => onDrill(id))}
              />
            ))}
          </RowGroup>
        ) : (
          <Text tone="muted">Open a virtual tab to practise Ctrl+C, Ctrl+Z, history and Tab.</Text>
        )}
      </Section>
      <RowGroup>
        {tab && <Row icon="edit" title="Rename or close this tab" onPress={() => onEdit(tab)} />}
        <Row icon="download" title="Packages" onPress={closeThen(() => router.navigate('/packages'))} />
        <Row
          icon="palette"
          title="Font and colours"
          onPress={closeThen(() => router.navigate('/settings?part=terminal'))}
        />
        <Row icon="restart-alt" title="Reset the sandbox" onPress={onReset} />
      </RowGroup>
    </Sheet>
  );
}
