import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useColors } from '@/components/ui/theme-scope';
import { CHART_SERIES, CHART_UNCATEGORISED } from '@/constants/tokens';
import {
  calculateMaterialsByCategory,
  type CategoryShare,
} from '@/domain/statistics/materials-by-category';
import { formatNumber } from '@/domain/text';
import { mergeClassNames } from '@/lib/class-names';
import { useNotebook } from '@/stores/notebook-context';

import { CardHeading } from './card-heading';
import { CategoryDonut } from './category-donut';
import { CategoryLegend, type LegendEntry } from './category-legend';
import { useOpenTab } from './use-open-tab';
import { UNCATEGORISED_LABEL } from '../materials/use-counted-categories';

/** Below this width, in points at the user's text size, the legend goes under the donut. */
const SIDE_BY_SIDE_MIN_WIDTH = 370;
const SIDE_BY_SIDE_MAX_ROWS = 6;

/** Returns the donut's slices, and the legend's rows with "N more" collapsed or expanded. */
function useCategoryEntries() {
  const openTab = useOpenTab();
  const groupColor = useColors().chartBar;
  const materials = useNotebook((state) => state.materials);
  const categories = useNotebook((state) => state.categories);
  const [isExpanded, setIsExpanded] = useState(false);
  const { largest, grouped, uncategorised } = useMemo(
    () => calculateMaterialsByCategory(materials, categories),
    [materials, categories],
  );

  const createEntry = ({ category, ...share }: CategoryShare, color = groupColor): LegendEntry => ({
    ...share,
    key: category.id,
    label: category.name,
    color,
    onPress: () => openTab('Materials', { categoryId: category.id }),
  });
  const largestEntries = largest.map((share, index) => createEntry(share, CHART_SERIES[index]));
  const groupEntry = grouped && {
    ...grouped,
    key: 'grouped',
    label: `${formatNumber(grouped.members.length)} more`,
    color: groupColor,
    isGroup: true,
    onPress: () => setIsExpanded(true),
  };
  const uncategorisedEntry = uncategorised && {
    ...uncategorised,
    key: 'uncategorised',
    label: UNCATEGORISED_LABEL,
    color: CHART_UNCATEGORISED,
    onPress: () => openTab('Materials', { categoryId: null }),
  };
  const memberEntries = isExpanded
    ? grouped?.members.map((share) => createEntry(share))
    : undefined;

  return {
    slices: [...largestEntries, groupEntry, uncategorisedEntry].filter((entry) => entry !== null),
    rows: [...largestEntries, ...(memberEntries ?? [groupEntry]), uncategorisedEntry].filter(
      (entry) => entry !== null,
    ),
    collapse: memberEntries && (() => setIsExpanded(false)),
  };
}

export function MaterialsByCategoryCard() {
  const openTab = useOpenTab();
  const { width, fontScale } = useWindowDimensions();
  const { slices, rows, collapse } = useCategoryEntries();
  const isSideBySide =
    width / fontScale >= SIDE_BY_SIDE_MIN_WIDTH && rows.length <= SIDE_BY_SIDE_MAX_ROWS;

  return (
    <Card>
      <CardHeading title="Materials by category" onPress={() => openTab('Materials', {})} />
      <View
        className={mergeClassNames('items-center', isSideBySide ? 'flex-row gap-4' : 'gap-2 pt-1')}
      >
        <CategoryDonut slices={slices} />
        <View className={isSideBySide ? 'flex-1' : 'self-stretch'}>
          {rows.length === 0 && (
            <Text
              variant="caption"
              color="textMuted"
              className={isSideBySide ? undefined : 'text-center'}
            >
              Save a still and give it a category to see what draws your eye.
            </Text>
          )}
          <CategoryLegend entries={rows} />
          {collapse && (
            <TextButton label="Show fewer" icon="collapse" variant="label" onPress={collapse} />
          )}
        </View>
      </View>
    </Card>
  );
}
