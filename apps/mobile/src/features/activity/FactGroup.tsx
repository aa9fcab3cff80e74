import { DetailRow, Group } from '@/ui';

import type { Fact } from './describeTransaction';

export function FactGroup({ facts }: { facts: Fact[] }) {
  return (
    <Group>
      {facts.map((fact) => (
        <DetailRow key={fact.label} {...fact} />
      ))}
    </Group>
  );
}
