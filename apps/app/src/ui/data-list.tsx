import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ListRow, type RowContent } from './list-row';
import { LongList } from './long-list';
import { LoadingState } from './states';
import { Amount, Text } from './text';
import { sizes, spacing, useAppTheme, useIsWide } from './theme';
import { Touchable } from './touchable';

export interface DataColumn<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** A share of the free width; 1 unless a fixed `width` is given. */
  flex?: number;
  width?: number;
  numeric?: boolean;
}

interface DataListProps<Item> {
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** The table shown when wide. */
  columns: readonly DataColumn<Item>[];
  /** The two-line row shown on a phone. */
  row: (item: Item) => RowContent;
  empty: ReactElement;
  onPress?: (item: Item) => void;
  onEndReached?: () => void;
  loadingMore?: boolean;
  /** Turn off for a short table inside a screen that scrolls. */
  scroll?: boolean;
}

function cellStyle<Item>({ flex = 1, width, numeric }: DataColumn<Item>): ViewStyle {
  return { ...(width ? { width } : { flex }), alignItems: numeric ? 'flex-end' : 'stretch' };
}

function TableRow<Item>({ item, columns, onPress }: { item: Item } & Pick<DataListProps<Item>, 'columns' | 'onPress'>) {
  const { colors } = useAppTheme();
  const style = [styles.line, styles.row, { borderColor: colors.outlineVariant }];
  const cells = columns.map((column, index) => {
    const content = column.cell(item);
    const Words = column.numeric ? Amount : Text;
    const isWords = typeof content === 'string' || typeof content === 'number';
    return (
      <View key={column.title} style={cellStyle(column)}>
        {isWords ? (
          <Words variant={index === 0 ? 'strong' : 'body'} numberOfLines={2}>
            {content}
          </Words>
        ) : (
          content
        )}
      </View>
    );
  });
  return onPress ? (
    <Touchable onPress={() => onPress(item)} style={style}>
      {cells}
    </Touchable>
  ) : (
    <View style={style}>{cells}</View>
  );
}

export function DataList<Item>({
  label,
  items,
  keyOf,
  columns,
  row,
  empty,
  onPress,
  onEndReached,
  loadingMore,
  scroll = true,
}: DataListProps<Item>) {
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const panel = [
    styles.panel,
    scroll && styles.fill,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  ];
  if (items.length === 0) return <View style={panel}>{empty}</View>;

  const renderItem = ({ item }: { item: Item }) => (
    <View role="listitem">
      {isWide ? (
        <TableRow item={item} columns={columns} onPress={onPress} />
      ) : (
        <ListRow {...row(item)} onPress={onPress && (() => onPress(item))} />
      )}
    </View>
  );

  return (
    <View style={panel}>
      {isWide && (
        <View style={[styles.line, { backgroundColor: colors.surfaceVariant }]}>
          {columns.map((column) => (
            <View key={column.title} style={cellStyle(column)}>
              <Text variant="tableHead">{column.title}</Text>
            </View>
          ))}
        </View>
      )}
      <View role="list" aria-label={label} style={[styles.rows, scroll && styles.fill]}>
        {scroll ? (
          <LongList
            data={items}
            keyExtractor={keyOf}
            renderItem={renderItem}
            onEndReached={onEndReached}
            onEndReachedThreshold={0.5}
            ListFooterComponent={loadingMore ? <LoadingState /> : null}
          />
        ) : (
          items.map((item) => <View key={keyOf(item)}>{renderItem({ item })}</View>)
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { borderWidth: sizes.rule, borderRadius: sizes.radius, overflow: 'hidden' },
  // Tucks the last row's rule under the panel's border.
  rows: { marginBottom: -sizes.rule },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { minHeight: sizes.target, borderBottomWidth: sizes.rule },
});
