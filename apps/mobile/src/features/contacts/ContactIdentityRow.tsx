import { Avatar, Group, ListRow } from '@/ui';

import { describeIdentity, type Identity } from './describeContact';

export function ContactIdentityRow({ identity }: { identity: Identity }) {
  return (
    <Group>
      <ListRow
        leading={<Avatar name={identity.name} />}
        title={identity.name}
        subtitle={describeIdentity(identity)}
      />
    </Group>
  );
}
