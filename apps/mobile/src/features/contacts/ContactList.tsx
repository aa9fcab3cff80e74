import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { OfflineBanner, QueryState, type Contact } from '@/api';
import { useTranslation } from '@/i18n';
import {
  Avatar,
  EmptyView,
  Group,
  GroupItem,
  IconTile,
  ListRow,
  SCREEN_MARGIN,
  SearchField,
  SectionHeader,
  spacing,
  Text,
  useListContentStyle,
} from '@/ui';

import { describeContact } from './describeContact';
import { useContacts } from './queries';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 80;

export interface ContactListProps {
  onSelect: (contact: Contact) => void;
  onAdd: (searchText: string) => void;
  /** Shows a check mark on these contacts, for choosing several. */
  selectedIds?: readonly string[];
  /** Disables the contacts for which it returns true. */
  isDisabled?: (contact: Contact) => boolean;
  /** Lets a new contact have only a name. */
  allowsGuest?: boolean;
}

export function ContactList({
  onSelect,
  onAdd,
  selectedIds,
  isDisabled,
  allowsGuest,
}: ContactListProps) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const query = useContacts(search);
  const contacts = query.data ?? [];

  const header = (
    <View style={styles.header}>
      {contacts.length > 0 && <OfflineBanner query={query} />}
      <Group>
        <ListRow
          leading={<IconTile icon="person-add-outline" tone="brand" />}
          title={search ? t('contacts.addNamed', { text: search }) : t('contacts.newContact')}
          subtitle={t(allowsGuest ? 'contacts.newGuestHint' : 'contacts.newContactHint')}
          onPress={() => onAdd(searchText.trim())}
        />
      </Group>
      {contacts.length > 0 && <SectionHeader size="small" title={t('contacts.recent')} />}
    </View>
  );
  const emptyView = search ? (
    <Text color="textSecondary" align="center">
      {t('contacts.noMatches', { text: search })}
    </Text>
  ) : (
    <EmptyView
      icon="people-outline"
      title={t('contacts.emptyTitle')}
      message={t('contacts.emptyMessage')}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('contacts.search')}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <FlashList
        data={contacts}
        extraData={selectedIds}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item: contact, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === contacts.length - 1}>
            <ListRow
              leading={<Avatar name={contact.name} />}
              title={contact.name}
              subtitle={describeContact(contact)}
              selected={selectedIds?.includes(contact.id)}
              disabled={isDisabled?.(contact)}
              onPress={() => onSelect(contact)}
            />
          </GroupItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.empty}>
            <QueryState query={query}>{() => emptyView}</QueryState>
          </View>
        }
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.md },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  empty: { gap: spacing.lg, paddingTop: spacing.sm },
});
