import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { formatNumber } from '@/domain/text';
import type { StackScreenProps } from '@/navigation/routes';

import { useDeleteMaterial } from './use-delete-material';
import { MaterialPager } from './viewer/material-pager';
import { ThumbnailBar } from './viewer/thumbnail-bar';
import { useViewerSequence } from './viewer/use-viewer-sequence';

export function MaterialViewerScreen({ navigation, route }: StackScreenProps<'MaterialViewer'>) {
  const insets = useSafeAreaInsets();
  const { materials, index, selectIndex } = useViewerSequence(route.params);
  const deleteMaterial = useDeleteMaterial();
  const material = materials[index];
  const isEmpty = materials.length === 0;

  // Since iOS 26 the back swipe starts anywhere on the screen, where it would capture paging.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  useFocusEffect(
    useCallback(() => {
      if (isEmpty) navigation.goBack();
    }, [isEmpty, navigation]),
  );

  return (
    <ThemeScope scheme="dark">
      <Screen className="bg-header">
        {material && (
          <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <View className="flex-row items-center p-1">
              <IconButton
                icon="close"
                label="Close"
                className="mr-11"
                onPress={() => navigation.goBack()}
              />
              <Text
                aria-live="polite"
                variant="subheading"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                className="flex-1 text-center"
              >
                {formatNumber(index + 1)} of {formatNumber(materials.length)}
              </Text>
              <IconButton
                icon="edit"
                label="Edit material"
                onPress={() => navigation.navigate('MaterialEditor', { materialId: material.id })}
              />
              <IconButton
                icon="delete"
                label="Delete"
                onPress={() => void deleteMaterial(material)}
              />
            </View>
            <MaterialPager materials={materials} index={index} onIndexChange={selectIndex} />
            {materials.length > 1 && (
              <ThumbnailBar materials={materials} index={index} onIndexChange={selectIndex} />
            )}
          </View>
        )}
      </Screen>
    </ThemeScope>
  );
}
