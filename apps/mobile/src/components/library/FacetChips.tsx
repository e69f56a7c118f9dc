// One facet's choices in the filter sheet.
import { memo, useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { FACET_RULES, type Facet, type Filter } from '../../features/library/filters';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { markIcon } from '../marks/markIcons';
import { TextButton } from '../TextButton';

const SHOWN_AT_FIRST = 8;
const SHOWN_WITH_MORE = 40;

interface ChoiceProps {
  filter: Filter;
  isOn?: boolean;
  /** For one in force, which is shown away from the title of its facet. */
  removes?: boolean;
  onToggle: (id: string) => void;
}

export const FilterChip = memo(function FilterChip(props: ChoiceProps): ReactNode {
  const { filter, onToggle, ...state } = props;
  const { id, facet, label, icon } = filter;
  return (
    <Chip
      label={state.removes && facet === 'difficulty' ? `Difficulty ${label}` : label}
      icon={icon ? markIcon(icon) : undefined}
      onPress={() => onToggle(id)}
      {...state}
    />
  );
});

interface Props extends Pick<ChoiceProps, 'onToggle'> {
  facet: Facet;
  offered: readonly Filter[];
  active: readonly Filter[];
}

const ownOf = (facet: Facet, filters: readonly Filter[]): Filter[] =>
  filters.filter((filter) => filter.facet === facet);

/** A choice redraws its own facet only. */
function looksTheSame(before: Props, after: Props): boolean {
  const isSame = (key: 'offered' | 'active'): boolean =>
    shallowEqual(ownOf(before.facet, before[key]), ownOf(after.facet, after[key]));
  return before.onToggle === after.onToggle && isSame('offered') && isSame('active');
}

export const FacetChips = memo(function FacetChips(props: Props): ReactNode {
  const { facet, offered, active, onToggle } = props;
  const [room, setRoom] = useState(SHOWN_AT_FIRST);
  const choices = ownOf(facet, offered);
  if (!choices.length) return null;
  const shown = choices.filter((filter, index) => index < room || active.includes(filter));
  return (
    <ChipGroup label={FACET_RULES[facet].title}>
      {shown.map((filter) => (
        <FilterChip
          key={filter.id}
          filter={filter}
          isOn={active.includes(filter)}
          onToggle={onToggle}
        />
      ))}
      {shown.length < choices.length && (
        <TextButton
          label={`${choices.length - shown.length} more`}
          onPress={() => setRoom(room + SHOWN_WITH_MORE)}
        />
      )}
    </ChipGroup>
  );
}, looksTheSame);
