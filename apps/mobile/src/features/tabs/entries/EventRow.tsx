import { StyleSheet, View } from 'react-native';

import type { Tab, TabEvent } from '@/api';
import { formatRecentTime, formatTime } from '@/i18n';
import { Avatar, spacing, Text, Touchable } from '@/ui';

import { getMemberName } from '../memberNames';
import { getEventDetails, getEventTitle } from './describeEntry';

interface EventRowProps {
  tab: Tab;
  event: TabEvent;
  /** For a list without date headers. */
  showDay?: boolean;
  onPress?: () => void;
}

/** Unlike a ListRow, it never truncates, because an edit can have many lines. */
export function EventRow({ tab, event, showDay = false, onPress }: EventRowProps) {
  const content = (
    <>
      <Avatar name={getMemberName(tab, event.actorId)} />
      <View style={styles.texts}>
        <Text variant="subhead" weight="medium">
          {getEventTitle(tab, event)}
        </Text>
        {getEventDetails(tab, event).map((line, index) => (
          <Text key={index} variant="footnote" color="textSecondary">
            {line}
          </Text>
        ))}
        <Text variant="caption" color="textMuted">
          {showDay ? formatRecentTime(event.createdAt) : formatTime(event.createdAt)}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Touchable feedback="tint" style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
});
