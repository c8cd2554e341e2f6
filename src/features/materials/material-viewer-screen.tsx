import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { formatNumber } from '@/domain/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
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
  const positionLabel = `${formatNumber(index + 1)} of ${formatNumber(materials.length)}`;

  useAnnouncement(material && positionLabel);
  useLeaveWhenDeleted(materials.length === 0);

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
                variant="subheading"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                className="flex-1 text-center"
              >
                {positionLabel}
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
