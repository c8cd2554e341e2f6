import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import {
  describeProjectProgress,
  ProjectProgressSummary,
} from '@/components/project-progress-summary';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import type { LocalDate } from '@/domain/dates';
import { listProjectProgress, type ProjectProgress } from '@/domain/statistics/project-progress';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/use-today';
import { useNotebook } from '@/stores/notebook-context';

import { CardHeading } from './card-heading';
import { useOpenTab } from './use-open-tab';

const MAX_PROJECT_COUNT = 5;

function ProjectRow({ progress, today }: { progress: ProjectProgress; today: LocalDate }) {
  const navigation = useNavigation();
  const { project, completion, isFinished } = progress;
  return (
    <Touchable
      aria-label={describeProjectProgress(progress, today)}
      className="gap-1.5 py-2"
      onPress={() => navigation.navigate('ProjectBoard', { projectId: project.id })}
    >
      <View className="flex-row items-center gap-3">
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {project.name}
        </Text>
        {completion !== null && <Text variant="subheading">{completion}%</Text>}
      </View>
      <ProgressBar percentage={completion ?? 0} color={isFinished ? 'success' : 'accent'} />
      <ProjectProgressSummary progress={progress} today={today} />
    </Touchable>
  );
}

export function ProjectCompletionCard() {
  const openTab = useOpenTab();
  const today = useToday();
  const projects = useNotebook((state) => state.projects);
  const tasks = useNotebook((state) => state.tasks);
  const progressList = useMemo(
    () => listProjectProgress(projects, tasks, today),
    [projects, tasks, today],
  );
  const openProjects = () => openTab('Projects', undefined);

  return (
    <Card className="pb-2">
      <CardHeading title="Project completion" onPress={openProjects} />
      {projects.length === 0 && (
        <View className="gap-3 pb-3">
          <Text variant="caption" color="textMuted">
            Plan a film as tasks and its progress shows here.
          </Text>
          <ProgressBar percentage={0} />
        </View>
      )}
      {progressList.slice(0, MAX_PROJECT_COUNT).map((progress) => (
        <ProjectRow key={progress.project.id} progress={progress} today={today} />
      ))}
      {projects.length > MAX_PROJECT_COUNT && (
        <TextButton
          label={`See all ${formatCount(projects.length, 'project')}`}
          variant="label"
          onPress={openProjects}
        />
      )}
    </Card>
  );
}
