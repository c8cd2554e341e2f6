import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatTaskTally } from '@/components/project-progress-summary';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { BackButton, HeaderBand } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { ThemeScope } from '@/components/ui/theme-scope';
import type { ProjectProgress } from '@/domain/statistics/project-progress';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';

import { ProjectAboutRow } from './project-about-row';

/** A longer name is set smaller, so that its two lines hold more of it. */
const LARGE_TITLE_MAX_LENGTH = 20;

interface BoardHeaderProps {
  progress: ProjectProgress;
  onShare: () => void;
}

export function BoardHeader({ progress, onShare }: BoardHeaderProps) {
  const navigation = useNavigation();
  const { project, completion, isFinished } = progress;
  const projectId = project.id;
  const isSmallScreen = useIsSmallScreen();
  return (
    <HeaderBand>
      <View className="flex-row items-center px-1">
        <BackButton />
        <View className="flex-1 flex-row justify-end">
          <TextButton
            label="Dialogue"
            icon="dialogue"
            variant="label"
            color="onHeader"
            className="shrink px-1.5"
            onPress={() => navigation.navigate('ProjectDialogue', { projectId })}
          />
          <TextButton
            label="Share summary"
            icon="share"
            variant="label"
            color="onHeader"
            className="shrink px-1.5"
            onPress={onShare}
          />
        </View>
        <IconButton
          icon="edit"
          label="Edit project"
          color="onHeader"
          onPress={() => navigation.navigate('ProjectEditor', { projectId })}
        />
      </View>
      <View className="px-4 pb-2">
        <Text variant="overline" color="headerAccent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatTaskTally(progress)}
        </Text>
        <View className="flex-row items-end gap-3">
          <Text
            role="heading"
            variant={
              isSmallScreen || project.name.length > LARGE_TITLE_MAX_LENGTH ? 'headline' : 'title'
            }
            color="onHeader"
            numberOfLines={2}
            className="flex-1"
          >
            {project.name}
          </Text>
          {completion !== null && (
            <Text
              aria-label={`${completion}% complete`}
              variant={isSmallScreen ? 'headline' : 'title'}
              color="headerAccent"
            >
              {completion}%
            </Text>
          )}
        </View>
        <ProjectAboutRow project={project} />
        <View className="mt-2 h-1.5 rounded-full bg-headerRaised">
          {/* The header is dark in both themes, so the bar takes the dark palette's green. */}
          <ThemeScope scheme="dark">
            <ProgressBar
              percentage={completion ?? 0}
              color={isFinished ? 'success' : 'headerAccent'}
              className="bg-transparent"
            />
          </ThemeScope>
        </View>
      </View>
    </HeaderBand>
  );
}
