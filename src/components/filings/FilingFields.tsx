import type { ReactElement } from 'react';
import { Card } from '../display/Card';
import { FormTextField } from '../forms/FormTextField';

export function FilingFields(): ReactElement {
  return (
    <Card>
      <FormTextField
        name="company"
        label="Company"
        icon="business-outline"
        placeholder="Full registered name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        name="contact"
        label="Contact"
        icon="person-outline"
        placeholder="Who you are talking to"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        name="phone"
        label="Phone"
        icon="call-outline"
        placeholder="7 to 15 digits"
        keyboardType="phone-pad"
      />
      <FormTextField
        name="region"
        label="Region"
        icon="location-outline"
        placeholder="City or district (optional)"
        autoCapitalize="words"
      />
      <FormTextField name="note" label="Note" placeholder="What they need (optional)" multiline />
    </Card>
  );
}
