import { type ReactElement, useState } from 'react';
import { useReportForm } from '../../hooks/reports/useReportForm';
import type { Signature } from '../../types/api';
import { getValidSignature } from '../../utils/reportDrafts';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { FieldMessage } from '../forms/FieldMessage';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { SignatureDrawing } from './SignatureDrawing';
import { SignatureModal } from './SignatureModal';

export function SignatureCard(): ReactElement {
  const signature = useReportForm((state) => getValidSignature(state.template, state));
  const signOff = useReportForm((state) => state.signOff);
  const contactName = useReportForm((state) => state.fields.siteContactName?.input);
  const setSignature = useReportForm((state) => state.setSignature);
  const [dialog, setDialog] = useState<'sign' | 'remove' | null>(null);

  function handleSubmit(newSignature: Signature): void {
    setSignature(newSignature);
    setDialog(null);
  }

  return (
    <Card>
      <CardHeader
        icon={signature ? 'checkmark-circle' : 'pencil'}
        tone={signature ? 'success' : 'info'}
        title="Customer signature"
        subtitle={
          signature ? `Signed by ${signature.signerName}` : 'Optional. It is printed in the PDF.'
        }
      />
      {signature && <SignatureDrawing strokes={signature.strokes} />}
      {signOff && !signature && (
        <FieldMessage
          tone="warning"
          message="An answer changed after signing. Ask the customer to sign again."
        />
      )}
      <ButtonRow>
        {signature && (
          <Button
            label="Remove"
            variant="destructive"
            isCompact
            onPress={() => setDialog('remove')}
          />
        )}
        <Button
          label={signOff ? 'Sign again' : 'Add signature'}
          variant="secondary"
          isCompact
          onPress={() => setDialog('sign')}
        />
      </ButtonRow>
      {dialog === 'sign' && (
        <SignatureModal
          signerName={signOff?.signature.signerName ?? contactName ?? ''}
          onSubmit={handleSubmit}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'remove' && (
        <ConfirmSheet
          title="Remove the signature?"
          message="The report can be submitted without one."
          confirmLabel="Remove signature"
          isDestructive
          onConfirm={() => setSignature(null)}
          onClose={() => setDialog(null)}
        />
      )}
    </Card>
  );
}
