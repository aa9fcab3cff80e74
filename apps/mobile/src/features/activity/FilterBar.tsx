import { CURRENCY_CODES, getCurrencyName, useTranslation } from '@/i18n';
import { CurrencyFlag, HorizontalScroll, IconTile } from '@/ui';

import { STATUS_APPEARANCES, TRANSACTION_TILES } from './appearances';
import { DateFilter } from './DateFilter';
import { CATEGORIES, STATUSES, TYPES_BY_CATEGORY, type FilterSelection } from './filters';
import { OptionFilter } from './OptionFilter';

type FilterBarProps = {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
};

export function FilterBar({ selection, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { startDate, endDate } = selection;

  return (
    <HorizontalScroll>
      <OptionFilter
        label={t('activity.filters.type')}
        anyLabel={t('activity.filters.anyType')}
        anyIcon="apps-outline"
        options={CATEGORIES.map((category) => ({
          value: category,
          title: t(`activity.filters.categories.${category}`),
          leading: <IconTile {...TRANSACTION_TILES[TYPES_BY_CATEGORY[category][0]]} />,
        }))}
        value={selection.category}
        onChange={(category) => onChange({ ...selection, category })}
      />
      <DateFilter
        range={{ startDate, endDate }}
        onChange={(range) => onChange({ ...selection, ...range })}
      />
      <OptionFilter
        label={t('activity.filters.currency')}
        anyLabel={t('activity.filters.anyCurrency')}
        anyIcon="globe-outline"
        options={CURRENCY_CODES.map((currency) => ({
          value: currency,
          title: currency,
          subtitle: getCurrencyName(currency),
          leading: <CurrencyFlag currency={currency} />,
        }))}
        value={selection.currency}
        onChange={(currency) => onChange({ ...selection, currency })}
      />
      <OptionFilter
        label={t('activity.filters.status')}
        anyLabel={t('activity.filters.anyStatus')}
        anyIcon="apps-outline"
        options={STATUSES.map((status) => ({
          value: status,
          title: t(`activity.statuses.${status}`),
          leading: <IconTile {...STATUS_APPEARANCES[status]} />,
        }))}
        value={selection.status}
        onChange={(status) => onChange({ ...selection, status })}
      />
    </HorizontalScroll>
  );
}
