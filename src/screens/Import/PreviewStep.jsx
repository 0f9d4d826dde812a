import partition from 'lodash/partition';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { VisibilityField } from '../../components/form/VisibilityField';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { Section } from '../../components/layout/Section';
import { Notice } from '../../components/states/Notice';
import { Text } from '../../components/ui/Text';
import { hasAdditions } from '../../lib/imports';
import { SECTION_GAP } from '../../theme/metrics';
import { CatalogAdditions } from './CatalogAdditions';
import { NoticeRow } from './NoticeRow';
import { PreviewSummary } from './PreviewSummary';
import { SampleRow } from './SampleRow';
import { StepButton } from './StepButton';

/** Returns `notices` with ids, those of skipped rows first. */
function buildNoticeRows(notices) {
  return partition(notices, 'isSkipped')
    .flat()
    .map((notice, index) => ({ ...notice, id: String(index) }));
}

function AdditionSections({ flow }) {
  const { hasVisibility, sampleRows, options } = flow.preview;
  return (
    <>
      {hasVisibility ? (
        <Notice icon={Lock} message="Everything keeps the visibility it had." />
      ) : (
        <VisibilityField
          label="Who can see these"
          value={flow.visibility}
          onChange={flow.setVisibility}
        />
      )}
      <CatalogAdditions preview={flow.preview} />
      <Section title="A first look" subtitle="From the top of the file">
        {sampleRows.map((row, index) => (
          <SampleRow key={index} row={row} itemKind={options.kind} />
        ))}
      </Section>
    </>
  );
}

export function PreviewStep({ flow }) {
  const { counts, notices } = flow.preview;
  const noticeRows = useMemo(() => buildNoticeRows(notices), [notices]);
  const canImport = hasAdditions(counts);
  return (
    <Screen
      footer={
        <StepButton
          flow={flow}
          label={canImport ? 'Import' : 'Choose another file'}
          onPress={canImport ? flow.confirmImport : flow.chooseFile}
        />
      }
    >
      <ScreenList
        data={noticeRows}
        header={
          <View style={styles.header}>
            <PreviewSummary preview={flow.preview} fileName={flow.file.name} />
            {canImport && <AdditionSections flow={flow} />}
            {notices.length > 0 && (
              <Text role="heading" variant="sectionTitle">
                Skipped or changed
              </Text>
            )}
          </View>
        }
        renderItem={({ item }) => <NoticeRow notice={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SECTION_GAP },
});
