import { View } from 'react-native';

import { SheetBody } from '@/components/overlay/sheet-body';
import { useOverlay } from '@/components/overlay/use-overlay';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Project } from '@/domain/project';
import { formatCount } from '@/domain/text';

import { Avatar, AvatarRow } from './avatar';

function ProjectAboutSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { name, description, collaborators } = project;
  return (
    <SheetBody title={name} message={description ?? undefined}>
      {collaborators.length > 0 && (
        <Text variant="overline" color="textMuted" className="mt-1">
          {formatCount(collaborators.length, 'collaborator')}
        </Text>
      )}
      {collaborators.map((collaborator) => (
        <View key={collaborator} className="flex-row items-center gap-3">
          <Avatar name={collaborator} size={32} />
          <Text className="flex-1">{collaborator}</Text>
        </View>
      ))}
      <Button label="Close" variant="secondary" className="mt-1" onPress={onClose} />
    </SheetBody>
  );
}

/** One header line with the description and collaborators. Pressing it shows both in full. */
export function ProjectAboutRow({ project }: { project: Project }) {
  const { openSheet } = useOverlay();
  const { description, collaborators } = project;
  if (description === null && collaborators.length === 0) return null;

  function openAboutSheet() {
    void openSheet<void>((close) => <ProjectAboutSheet project={project} onClose={close} />);
  }

  // The negative margins keep the 44 pt target from adding more than one line to the header.
  return (
    <Touchable
      aria-label="About this project"
      className="-my-2 min-h-11 flex-row items-center gap-1"
      onPress={openAboutSheet}
    >
      <Text
        variant="caption"
        color="onHeaderMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {description ?? formatCount(collaborators.length, 'collaborator')}
      </Text>
      <Icon name="forward" size={13} color="onHeaderMuted" />
      <View className="ml-auto pl-2">
        <AvatarRow names={collaborators} size={22} />
      </View>
    </Touchable>
  );
}
