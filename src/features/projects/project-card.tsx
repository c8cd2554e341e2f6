import { memo } from 'react';
import { View } from 'react-native';

import {
  describeProjectProgress,
  ProjectProgressSummary,
} from '@/components/project-progress-summary';
import { TouchableCard } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { LocalDate } from '@/domain/dates';
import type { ProjectProgress } from '@/domain/statistics/project-progress';
import { formatCount, joinDetails } from '@/domain/text';

import { AvatarRow } from './avatar';

interface ProjectCardProps {
  progress: ProjectProgress;
  today: LocalDate;
  onOpen: (projectId: string) => void;
}

export const ProjectCard = memo(function ProjectCard({
  progress,
  today,
  onOpen,
}: ProjectCardProps) {
  const { project, completion, isFinished } = progress;
  const collaboratorCount = project.collaborators.length;
  const color = isFinished ? 'success' : 'accent';
  return (
    <TouchableCard
      aria-label={joinDetails([
        describeProjectProgress(progress, today),
        collaboratorCount > 0 && formatCount(collaboratorCount, 'collaborator'),
      ])}
      className="mb-3 gap-3 pb-3.5"
      onPress={() => onOpen(project.id)}
    >
      <View className="gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {project.name}
          </Text>
          {completion !== null && (
            <Text variant="heading" color={color}>
              {completion}%
            </Text>
          )}
        </View>
        {project.description !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {project.description}
          </Text>
        )}
      </View>
      <ProgressBar percentage={completion ?? 0} color={color} />
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-2">
        <ProjectProgressSummary progress={progress} today={today} className="shrink" />
        <AvatarRow names={project.collaborators} />
      </View>
    </TouchableCard>
  );
});
