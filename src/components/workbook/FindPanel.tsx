import type { ReactNode } from 'react';
import { FlatList, Text, View } from 'react-native';

import { goToMatch, goToRange } from '@/actions/editing/find';
import { useEditorStore } from '@/stores/editor.store';
import { MAX_MATCH_COUNT } from '@/workbook/findCells';
import type { Range } from '@/workbook/range';
import {
  formatCellReference,
  formatRangeReference,
  parseRangeReference,
} from '@/workbook/reference';
import type { Sheet } from '@/workbook/workbook';

import { StateMessage } from '../StateMessage';
import { FindResultRow } from './FindResultRow';
import { type CellSearch, useCellSearch } from './useCellSearch';

const describeSearch = ({ status, matches }: CellSearch): string => {
  if (status === 'searching') return 'Searching…';
  if (status === 'failed') return "Part of this sheet can't be read, so it can't be searched";
  if (matches.length === 0) return '';
  if (matches.length === 1) return '1 match';
  return matches.length < MAX_MATCH_COUNT
    ? `${matches.length} matches`
    : `First ${MAX_MATCH_COUNT} matches · type more to narrow them`;
};

interface MatchListProps {
  search: CellSearch;
  /** The range that the query spells, if it is a reference. */
  range: Range | null;
}

const MatchList = ({ search, range }: MatchListProps): ReactNode => (
  <FlatList
    data={search.matches}
    keyExtractor={({ position }) => formatCellReference(position)}
    keyboardShouldPersistTaps="always"
    contentContainerClassName="gap-2 p-2.5"
    ListHeaderComponent={
      <View className="gap-3">
        {range && (
          <FindResultRow
            title={`Go to ${formatRangeReference(range)}`}
            onPress={() => goToRange(range)}
          />
        )}
        <Text aria-live="polite" className="px-2.5 font-medium text-caption text-textSecondary">
          {describeSearch(search)}
        </Text>
      </View>
    }
    renderItem={({ item: { position, text, rowText } }) => (
      <FindResultRow
        reference={formatCellReference(position)}
        title={text}
        detail={rowText}
        onPress={() => goToMatch(position)}
      />
    )}
  />
);

interface FindPanelProps {
  sheet: Sheet;
}

/** The results of the query in the reference box. */
export const FindPanel = ({ sheet }: FindPanelProps): ReactNode => {
  const query = useEditorStore(({ findQuery }) => findQuery?.trim() ?? '');
  const search = useCellSearch(sheet, query);
  const range = parseRangeReference(query);

  if (query === '') {
    return (
      <StateMessage
        icon="table-search"
        title={`Find on “${sheet.name}”`}
        message="Type a name, a tag or any other text. To select cells, type B4 or B2:B4."
      />
    );
  }
  if (!range && search.status === 'complete' && search.matches.length === 0) {
    return (
      <StateMessage
        icon="magnify-close"
        title="No matches"
        message={`Nothing on “${sheet.name}” contains “${query}”. Check the spelling, or try another sheet.`}
      />
    );
  }
  return <MatchList search={search} range={range} />;
};
