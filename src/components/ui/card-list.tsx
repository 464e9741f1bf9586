import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import type { ListView } from '@/hooks/use-live-list';
import { useOnline } from '@/hooks/use-services';
import { themedStyles, useTheme } from '@/lib/theme';
import { Banner } from './banner';
import { Card } from './card';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { ErrorState } from './error-state';
import { SkeletonRows } from './skeleton';
import { Text } from './text';

interface CardListProps<Item> {
  items: Item[];
  /** How the loading went, with the ways to retry and to page. */
  list: Omit<ListView<unknown>, 'items' | 'hasMore'>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Neighbours with the same heading share a card under it. */
  headingOf?: (item: Item) => string;
  empty: EmptyStateProps;
  /** Room after the last row, for a FAB. */
  clearance?: number;
}

/** Rows in a bordered card, with the skeleton, empty, error and stale states of every list. */
export function CardList<Item>({
  items,
  list,
  keyOf,
  renderRow,
  headingOf = () => '',
  empty,
  clearance = space.md,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (pulled && (!list.loading || !online)) setPulled(false);

  if (items.length === 0 && list.source === 'none') {
    if (list.error || !online) return <ErrorState onRetry={list.retry} />;
    return (
      <Card flush style={styles.skeleton}>
        <SkeletonRows />
      </Card>
    );
  }

  const refresh = (
    <RefreshControl
      refreshing={pulled}
      tintColor={colors.green}
      colors={[colors.green]}
      onRefresh={() => {
        list.retry();
        setPulled(true);
      }}
    />
  );

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = headingOf(item);
    const differs = (other?: Item): boolean => !other || headingOf(other) !== heading;
    const [first, last] = [differs(items[index - 1]), differs(items[index + 1])];
    return (
      <View>
        {first && heading !== '' && (
          <Text
            role="heading"
            aria-level={2}
            variant="detail"
            weight="semibold"
            tone="muted"
            style={[styles.heading, index > 0 && styles.laterHeading]}
          >
            {heading}
          </Text>
        )}
        <View style={[styles.cell, first && styles.first, last && styles.last]}>
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      {list.error && (
        <View style={styles.stale}>
          <Banner inset text={t('stale')} action={{ label: t('retry'), onPress: list.retry }} />
        </View>
      )}
      {items.length === 0 ? (
        <ScrollView
          refreshControl={refresh}
          contentContainerStyle={[styles.grow, { paddingBottom: clearance }]}
        >
          <EmptyState {...empty} />
        </ScrollView>
      ) : (
        <FlashList
          data={items}
          keyExtractor={keyOf}
          renderItem={renderItem}
          drawDistance={250}
          onEndReached={list.loadMore}
          refreshControl={refresh}
          keyboardShouldPersistTaps="handled"
          // New rows arrive at the top, where they must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: clearance }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  skeleton: { marginHorizontal: space.md, flexShrink: 1, overflow: 'hidden' },
  stale: { marginHorizontal: space.md, marginBottom: space.sm },
  heading: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  laterHeading: { paddingTop: space.lg },
  cell: {
    marginHorizontal: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.divider,
  },
  first: {
    borderTopColor: colors.border,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
