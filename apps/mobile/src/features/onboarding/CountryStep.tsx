import { FlashList } from '@shopify/flash-list';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '@/api';
import { useTranslation } from '@/i18n';
import {
  GroupItem,
  ListRow,
  Screen,
  SCREEN_MARGIN,
  SearchField,
  spacing,
  Text,
  useListContentStyle,
} from '@/ui';

import { CountryCode } from './CountryCode';
import { useCountries } from './queries';
import { searchCountries } from './searchCountries';

interface CountryStepProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CountryStep({ selectedCode, onSelect }: CountryStepProps) {
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const contentStyle = useListContentStyle();
  const query = useCountries();
  const [searchText, setSearchText] = useState('');
  const countries = searchCountries(query.data ?? [], searchText, regionCode);

  return (
    <Screen title={t('onboarding.details.country')} scrollable={false}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('onboarding.country.search')}
        />
      </View>
      <FlashList
        data={countries}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name }, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === countries.length - 1}>
            <ListRow
              leading={<CountryCode code={code} />}
              title={name}
              selected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          </GroupItem>
        )}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <Text color="textSecondary" align="center">
                {t('onboarding.country.noMatches', { text: searchText.trim() })}
              </Text>
            )}
          </QueryState>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
