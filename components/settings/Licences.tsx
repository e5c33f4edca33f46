import { useState } from 'react';

import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type Licence, licences } from '@/lib/licences';

export function Licences() {
  const [shown, setShown] = useState<Licence | null>(null);
  return (
    <>
      <RowGroup>
        {licences().map((licence) => (
          <Row
            key={licence.name}
            title={licence.name}
            detail={licence.kind}
            onPress={licence.text ? () => setShown(licence) : undefined}
          />
        ))}
      </RowGroup>
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(null)}>
          <Text variant="small" selectable>
            {shown.text}
          </Text>
        </Sheet>
      )}
    </>
  );
}
