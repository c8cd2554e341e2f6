import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { AddButton } from '@/components/ui/icon-button';
import { HeaderBand } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount } from '@/domain/text';

interface ProjectsHeaderProps {
  openTaskCount: number;
  onOpenTasks: () => void;
  onAddProject: () => void;
}

/** The tab's header. Unlike that of `ScreenHeader`, its overline is a button. */
export function ProjectsHeader({ openTaskCount, onOpenTasks, onAddProject }: ProjectsHeaderProps) {
  const overline = formatCount(openTaskCount, 'open task');
  return (
    <HeaderBand>
      <View className="flex-row items-center gap-1 px-4 pb-1">
        <View className="flex-1 items-start">
          {/* The bottom padding extends the target to 44 pt over the title, which stays in place. */}
          <Touchable
            aria-label={overline}
            className="z-10 -mb-5 flex-row items-center gap-1 pb-5 pr-4 pt-2"
            onPress={onOpenTasks}
          >
            <Text variant="overline" color="headerAccent" maxFontSizeMultiplier={1.3}>
              {overline}
            </Text>
            <Icon name="forward" size={13} color="headerAccent" />
          </Touchable>
          <Text role="heading" variant="title" color="onHeader">
            Projects
          </Text>
        </View>
        <View className="pt-2">
          <AddButton label="New project" onPress={onAddProject} />
        </View>
      </View>
    </HeaderBand>
  );
}
