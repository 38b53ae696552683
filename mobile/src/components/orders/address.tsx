import type { ShippingAddress } from '@pargar/contract';
import { formatPhone, PROVINCES, toPersianDigits } from '@pargar/persian';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { addressStrings as words } from '../../strings/orders';
import type { Blank } from '../../utils/formResolver';
import { Column, Form, joinFacts, Row, Text } from '../common';

const provinces = PROVINCES.map(({ name }) => ({ value: name, label: name }));

export function AddressFields({
  control,
}: {
  control: Control<Blank<ShippingAddress>, unknown, ShippingAddress>;
}): ReactElement {
  return (
    <>
      <Form.Text control={control} name="recipient" label={words.recipient} autoComplete="name" />
      <Form.Text
        control={control}
        name="phone"
        label={words.phone}
        hint={words.whoSees}
        keyboardType="phone-pad"
        autoComplete="tel"
        ltr
      />
      <Row gap={10} align="start">
        <Form.Select flex control={control} name="province" label={words.province} options={provinces} />
        <Form.Text flex control={control} name="city" label={words.city} />
      </Row>
      <Form.Text
        control={control}
        name="street"
        label={words.street}
        placeholder={words.streetHint}
        autoComplete="street-address"
        multiline
      />
      <Form.Text
        control={control}
        name="postalCode"
        label={words.postalCode}
        keyboardType="number-pad"
        autoComplete="postal-code"
        ltr
      />
    </>
  );
}

export function AddressText({ address }: { address: ShippingAddress }): ReactElement {
  const { recipient, phone, province, city, street, postalCode } = address;
  return (
    <Column gap={2}>
      <Text variant="label" selectable>
        {joinFacts([recipient, formatPhone(phone)])}
      </Text>
      <Text variant="secondary" selectable>
        {[`${words.province} ${province}`, city, street].join('، ')}
      </Text>
      <Text
        variant="secondary"
        tone="muted"
        selectable
      >{`${words.postalCode}: ${toPersianDigits(postalCode)}`}</Text>
    </Column>
  );
}
