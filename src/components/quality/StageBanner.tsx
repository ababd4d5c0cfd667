import type { ReactElement } from 'react';
import type { StageView } from '../../sync/qualityFileView';
import { formatDateTime } from '../../utils/dates';
import { QUALITY_STAGES } from '../../utils/qualityStages';
import { joinDetails } from '../../utils/text';
import { Banner } from '../display/Banner';

type Props = { stage: StageView };

/** Says who completed or reopened the stage, and when. */
export function StageBanner({ stage }: Props): ReactElement | null {
  const { title } = QUALITY_STAGES[stage.stage];
  const reopening =
    stage.reopenedAt && joinDetails(stage.reopenedByName, formatDateTime(stage.reopenedAt));

  if (stage.completedAt) {
    const completion = joinDetails(stage.completedByName, formatDateTime(stage.completedAt));
    const message = reopening ? `${completion}\nLast reopened by ${reopening}` : completion;
    return (
      <Banner icon="lock-closed" tone="success" title={`${title} complete`} message={message} />
    );
  }
  if (!reopening) return null;
  return <Banner icon="lock-open" tone="info" title={`${title} reopened`} message={reopening} />;
}
