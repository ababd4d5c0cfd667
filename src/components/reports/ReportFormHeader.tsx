import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useReportDraftStore } from '../../stores/reportDraftStore';
import { borderWidths, colors, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Banner } from '../display/Banner';
import { DraftSavedLabel } from '../drafts/DraftSavedLabel';
import { Row } from '../layout/Flex';
import { HeaderBar } from '../layout/HeaderBar';
import { StepTab } from './StepTab';

export function ReportFormHeader(): ReactElement {
  const reportId = useReportForm((state) => state.reportId);
  const serialNo = useReportForm((state) => state.device.serialNo);
  const sections = useReportForm((state) => state.template.sections);
  const saveDraft = useReportForm((state) => state.saveDraft);
  const hasDraft = useReportDraftStore(({ drafts }) => drafts.some(({ id }) => id === reportId));
  const hasWriteError = useReportDraftStore((state) => state.hasWriteError);
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.header}>
      <HeaderBar
        title={isNarrow ? serialNo : joinDetails(serialNo, 'Report')}
        actions={hasDraft && !hasWriteError && <DraftSavedLabel />}
      />
      <Row role="tablist" style={styles.tabs}>
        {sections.map((section, index) => (
          <StepTab key={section.title} section={section} stepIndex={index} />
        ))}
      </Row>
      {hasDraft && hasWriteError && (
        <View style={styles.banner}>
          <Banner
            icon="alert-circle"
            tone="error"
            title="Draft not saved"
            message="Free some storage on this phone, then tap to try again."
            onPress={saveDraft}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: borderWidths.regular,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { paddingHorizontal: spacing.lg },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
