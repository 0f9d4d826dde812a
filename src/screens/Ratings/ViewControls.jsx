import range from 'lodash/range';
import xor from 'lodash/xor';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { ITEM_KIND_FILTERS } from '../../components/history/kindFilters';
import { ActionRow } from '../../components/ui/ActionRow';
import { Button } from '../../components/ui/Button';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { Icon } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { useSheets } from '../../hooks/useSheets';
import { formatRatingFilter, SORT_ORDERS } from '../../lib/ratedItems';
import { MAX_RATING, MIN_RATING } from '../../lib/ratings';

const RATINGS = range(MAX_RATING, MIN_RATING - 1);

function SortSheet({ sortOrder, onChange, isOpen, onClose }) {
  function selectSortOrder(value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Sort by">
      <View role="radiogroup">
        {Object.entries(SORT_ORDERS).map(([value, { label }]) => (
          <ActionRow
            key={value}
            role="radio"
            aria-checked={value === sortOrder}
            label={label}
            trailing={
              value === sortOrder && <Icon icon={Check} color="accent" />
            }
            onPress={() => selectSortOrder(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function RatingFilterSheet({ ratings, onChange, isOpen, onClose }) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Filter by rating"
      message="Pick as many as you like."
    >
      <ChipGroup>
        <Chip
          label="Any"
          isSelected={ratings.length === 0}
          onPress={() => onChange([])}
        />
        {RATINGS.map(rating => (
          <Chip
            key={rating}
            label={`${rating}s`}
            aria-label={`Rated ${rating}`}
            isSelected={ratings.includes(rating)}
            onPress={() => onChange(xor(ratings, [rating]))}
          />
        ))}
      </ChipGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** Edits the RatingsView `view`. */
export function ViewControls({ view, onChange }) {
  const { openSheet, getSheetProps } = useSheets();
  const sortLabel = SORT_ORDERS[view.sortOrder].label;
  const hasRatingFilter = view.ratings.length > 0;
  const ratingLabel = hasRatingFilter
    ? `Rated ${formatRatingFilter(view.ratings)}`
    : 'Any rating';

  return (
    <View>
      <ChipTabs
        options={ITEM_KIND_FILTERS}
        value={view.kind}
        onChange={kind => onChange({ ...view, kind })}
      />
      <ChipGroup>
        <Chip
          icon={ArrowUpDown}
          label={sortLabel}
          aria-label={`Sort: ${sortLabel}`}
          color="accent"
          onPress={() => openSheet('sort')}
        />
        <Chip
          trailingIcon={ChevronDown}
          label={ratingLabel}
          aria-label={`Filter: ${ratingLabel}`}
          color="accent"
          isSelected={hasRatingFilter}
          onPress={() => openSheet('rating')}
        />
      </ChipGroup>
      <SortSheet
        {...getSheetProps('sort')}
        sortOrder={view.sortOrder}
        onChange={sortOrder => onChange({ ...view, sortOrder })}
      />
      <RatingFilterSheet
        {...getSheetProps('rating')}
        ratings={view.ratings}
        onChange={ratings => onChange({ ...view, ratings })}
      />
    </View>
  );
}
