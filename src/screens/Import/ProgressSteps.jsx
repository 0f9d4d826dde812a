import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ProgressRing } from '../../components/ratings/ProgressRing';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Icon } from '../../components/ui/Icon';
import { MediaRow } from '../../components/ui/MediaRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeAdditions } from '../../lib/imports';
import { useTheme } from '../../theme/ThemeProvider';

export function ReadingStep({ flow }) {
  return (
    <Screen>
      <ScreenScrollView>
        <PageHeading
          overline={flow.file.name}
          title="Reading your file"
          description="Nothing is added until you say so."
        />
        <RowsSkeleton />
      </ScreenScrollView>
    </Screen>
  );
}

function listStages({ status, uploadProgress, preview }) {
  const isSaved = status === 'syncing';
  const percentage = isSaved ? 100 : Math.floor(uploadProgress * 100);
  return [
    {
      title: 'Sending your file',
      subtitle: `${percentage}%`,
      isDone: percentage === 100,
    },
    {
      title: 'Adding to your history',
      subtitle: describeAdditions(preview.counts),
      isDone: isSaved,
    },
    {
      title: 'Updating this phone',
      subtitle: 'So it all works offline',
      isDone: false,
    },
  ];
}

function StageIndicator({ isDone, isActive }) {
  const { colors } = useTheme();
  if (isActive) {
    return <ActivityIndicator aria-label="In progress" color={colors.accent} />;
  }
  return isDone ? (
    <Icon icon={CircleCheck} color="success" />
  ) : (
    <Icon icon={Circle} color="outline" />
  );
}

export function ImportingStep({ flow }) {
  const stages = listStages(flow);
  const activeIndex = stages.findIndex(stage => !stage.isDone);
  const activeStage = stages[activeIndex];
  useAnnouncement(activeStage.title);
  return (
    <Screen dismissal={flow.status === 'importing' ? 'none' : 'back'}>
      <ScreenScrollView>
        <View style={styles.ring}>
          <ProgressRing
            label={`Step ${activeIndex + 1} of ${stages.length}`}
            progress={(activeIndex + 0.5) / stages.length}
            size={120}
            strokeWidth={8}
            color="accent"
            isAnimated
          >
            <Icon icon={FileUp} size={44} color="accent" />
          </ProgressRing>
        </View>
        <PageHeading
          align="center"
          overline={flow.file.name}
          title="Importing"
          description="Keep Earmark open. A long history can take a minute."
        />
        <RowGroup>
          {stages.map(stage => (
            <MediaRow
              key={stage.title}
              leading={
                <StageIndicator
                  isDone={stage.isDone}
                  isActive={stage === activeStage}
                />
              }
              title={stage.title}
              subtitle={stage.subtitle}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', paddingTop: 16 },
});
