import type { ReactElement } from 'react';
import type { Draft } from '../../stores/createDraftStore';
import type { ReportDraft } from '../../stores/reportDraftStore';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { DraftChip } from '../drafts/DraftChip';
import { Column, Row } from '../layout/Flex';
import { DraftProgress } from './DraftProgress';

type Props = { draft: Draft<ReportDraft>; onContinue: () => void; onDelete: () => void };

export function DraftCard({ draft, onContinue, onDelete }: Props): ReactElement {
  const { device, fields } = draft.content;
  return (
    <Card>
      <CardHeader
        icon="create"
        tone="orange"
        title={device.serialNo}
        subtitle={joinDetails(device.companyName, device.model)}
        accessory={<DraftChip />}
      />
      <DraftProgress fields={fields} detail={formatDateTime(draft.updatedAt)} />
      <Row>
        <Button label="Delete" variant="destructive" isCompact onPress={onDelete} />
        <Column isFlexible>
          <Button label="Continue" variant="secondary" isCompact onPress={onContinue} />
        </Column>
      </Row>
    </Card>
  );
}
