import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useOverlay } from '@/components/overlay/use-overlay';
import { useColors } from '@/components/ui/theme-scope';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { DialogueEditorScreen } from '@/features/dialogue/dialogue-editor-screen';
import { ProjectDialogueScreen } from '@/features/dialogue/project-dialogue-screen';
import { FilmDetailScreen } from '@/features/films/film-detail-screen';
import { FilmEditorScreen } from '@/features/films/film-editor-screen';
import { CategoriesScreen } from '@/features/materials/categories-screen';
import { MaterialEditorScreen } from '@/features/materials/material-editor-screen';
import { MaterialViewerScreen } from '@/features/materials/material-viewer-screen';
import { ProjectBoardScreen } from '@/features/projects/project-board-screen';
import { ProjectEditorScreen } from '@/features/projects/project-editor-screen';
import { TaskEditorScreen } from '@/features/projects/task-editor-screen';
import { TaskListScreen } from '@/features/projects/task-list-screen';
import { ReviewWriterScreen } from '@/features/reviews/review-writer-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { useLaunchRecovery } from '@/features/startup/use-launch-recovery';

import type { StackParams } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { background } = useColors();
  const { showToast } = useOverlay();
  const recoverPreviousLaunch = useLaunchRecovery();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  async function resumePendingImage() {
    const imageUri = await recoverPreviousLaunch();
    if (imageUri === null) return;
    navigationRef.navigate('MaterialEditor', { imageUri });
    showToast({ message: 'Movie Notes had to restart. Here’s the picture you were adding.' });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => void resumePendingImage()}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // The full-screen back swipe of iOS 26 would compete with sliders and the viewer's pager.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
          animationDuration: TRANSITION_DURATION_MS,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="FilmDetail" component={FilmDetailScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="ReviewWriter" component={ReviewWriterScreen} />
        <Stack.Screen name="ProjectBoard" component={ProjectBoardScreen} />
        <Stack.Screen name="ProjectDialogue" component={ProjectDialogueScreen} />
        <Stack.Screen name="TaskList" component={TaskListScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="MaterialViewer"
          component={MaterialViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="FilmEditor" component={FilmEditorScreen} />
          <Stack.Screen name="MaterialEditor" component={MaterialEditorScreen} />
          <Stack.Screen name="DialogueEditor" component={DialogueEditorScreen} />
          <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
          <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
