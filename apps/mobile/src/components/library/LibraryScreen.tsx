// The Library tab: every question, with search, filters and multi-select.
import { counted, type Question } from '@mistake-journal/shared';
import { router } from 'expo-router';
import LibraryIcon from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMoment } from '../../features/clock/useMoment';
import { useLibrary, type Library } from '../../features/library/useLibrary';
import { useSelection, type Selection } from '../../features/library/useSelection';
import { EmptyState } from '../EmptyState';
import { fill, Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { Screen, TabBarSpace } from '../Screen';
import { Hint } from '../Text';
import { UnlessArriving } from '../sync/UnlessArriving';
import { TextButton } from '../TextButton';
import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import { QuestionList } from './QuestionList';
import { QuestionRow } from './QuestionRow';
import { SearchBar } from './SearchBar';
import { SelectionBar } from './SelectionBar';
import { SortButton } from './SortButton';

const addQuestion = (): void => router.push('/add');

const BrowseActions = memo(function BrowseActions(props: { onSelect: () => void }): ReactNode {
  return (
    <>
      <TextButton label="Select" onPress={props.onSelect} />
      <TextButton label="Add" icon={Plus} onPress={addQuestion} />
    </>
  );
});

function HeaderActions(props: { shown: readonly Question[]; selection: Selection }): ReactNode {
  const { shown, selection } = props;
  const { ids } = selection;
  if (!ids) return <BrowseActions onSelect={selection.start} />;
  const hasAll = selection.chosen.length > 0 && shown.every(({ id }) => ids.has(id));
  return (
    <TextButton
      label={hasAll ? 'Select none' : 'Select all'}
      disabled={!shown.length && !hasAll}
      onPress={hasAll ? selection.start : () => selection.add(shown)}
    />
  );
}

function NoMatch({ library }: { library: Library }): ReactNode {
  return (
    <EmptyState icon={SearchX} title="No questions match" message="Try fewer words or filters.">
      <RaisedButton
        label="Show all questions"
        tone="plain"
        onPress={() => {
          library.setQuery('');
          library.clearFilters();
        }}
      />
    </EmptyState>
  );
}

export function LibraryScreen(): ReactNode {
  const moment = useMoment();
  const library = useLibrary(moment);
  const { all, shown, query, active, order } = library;
  const selection = useSelection(all);
  const { ids, chosen, toggle } = selection;
  const tabBarSpace = use(TabBarSpace);
  const [isFiltering, setFiltering] = useState(false);
  const openFilters = useCallback(() => setFiltering(true), []);
  const closeFilters = useCallback(() => setFiltering(false), []);
  const renderRow = useCallback(
    (question: Question) => (
      <QuestionRow
        question={question}
        moment={moment}
        isSelected={ids?.has(question.id)}
        onSelect={toggle}
        showsMisses={order === 'mostMissed'}
      />
    ),
    [moment, ids, toggle, order],
  );

  if (!all.length) {
    return (
      <Screen title="Library">
        <UnlessArriving>
          <EmptyState
            icon={LibraryIcon}
            title="No questions yet"
            message="Every question that you photograph or type is kept here, ready to search."
          >
            <RaisedButton label="Add" icon={Plus} onPress={addQuestion} />
          </EmptyState>
        </UnlessArriving>
      </Screen>
    );
  }

  const total = counted(all.length, 'question');
  return (
    <Screen
      title={ids ? `${chosen.length} selected` : 'Library'}
      leave={ids && 'close'}
      onLeave={selection.stop}
      layout="fixed"
      actions={<HeaderActions shown={shown} selection={selection} />}
      footer={ids && <SelectionBar questions={chosen} shown={shown} onDone={selection.stop} />}
    >
      <SearchBar
        query={query}
        onChange={library.setQuery}
        isFiltered={active.length > 0}
        onFilter={openFilters}
      />
      <ActiveFilters
        filters={active}
        onRemove={library.toggleFilter}
        onClear={library.clearFilters}
      />
      <Row style={styles.summary}>
        <Hint aria-live="polite" testID="question-count" style={fill}>
          {shown.length === all.length ? total : `${shown.length} of ${total}`}
        </Hint>
        <SortButton order={order} isSearching={query.trim() !== ''} onChange={library.setOrder} />
      </Row>
      <QuestionList
        questions={shown}
        renderRow={renderRow}
        empty={<NoMatch library={library} />}
        scope={[query, order, ...active.map(({ id }) => id)].join('\n')}
        bottomSpace={ids ? 0 : tabBarSpace}
      />
      {isFiltering && <FilterSheet library={library} onClose={closeFilters} />}
    </Screen>
  );
}

// The button's target is taller than its words, and need not push the list down.
const styles = StyleSheet.create({ summary: { marginVertical: -8, marginRight: -8 } });
