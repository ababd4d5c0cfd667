import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as Yup from 'yup';
import { spacing } from '../../theme';
import type { Signature } from '../../types/api';
import { buildTextSchema } from '../../utils/textSchema';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { AppModal } from '../layout/AppModal';
import { BottomBar } from '../layout/BottomBar';
import { Column } from '../layout/Flex';
import { HeaderBar } from '../layout/HeaderBar';
import { Screen } from '../layout/Screen';
import { SignaturePad } from './SignaturePad';

const TITLE = 'Customer signature';
const MAX_NAME_LENGTH = 80;
const MAX_POINT_COUNT = 4000;

const schema = Yup.object({
  signerName: buildTextSchema(MAX_NAME_LENGTH).required('Enter the name of the person who signs'),
  strokes: Yup.array()
    .min(1, 'Sign in the box')
    .test(
      'pointCount',
      'This signature is too long. Clear it and sign again.',
      (strokes = []) => strokes.flat().length <= MAX_POINT_COUNT,
    ),
});

type Props = { signerName: string; onSubmit: (signature: Signature) => void; onClose: () => void };

export function SignatureModal({ signerName, onSubmit, onClose }: Props): ReactElement {
  return (
    <AppModal accessibilityLabel={TITLE} onClose={onClose}>
      <Screen>
        <HeaderBar title={TITLE} onBack={onClose} />
        <Form<Signature>
          initialValues={{ signerName, strokes: [] }}
          schema={schema}
          onSubmit={onSubmit}
        >
          {/* Not a scroll view, which would take over vertical strokes. */}
          <Column isFlexible style={styles.body}>
            <FormTextField
              name="signerName"
              label="Name"
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
            <SignaturePad />
          </Column>
          <BottomBar>
            <SubmitButton label="Use signature" icon="checkmark" />
          </BottomBar>
        </Form>
      </Screen>
    </AppModal>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg, overflow: 'hidden' } });
