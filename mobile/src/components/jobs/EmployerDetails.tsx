import type { Employer } from '@pargar/contract';
import { placeByCode } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useDevice } from '../../device';
import { useMediaUrl } from '../../hooks/useServices';
import { employerStrings as words } from '../../strings/hiring';
import { Card, Column, joinFacts, Picture, Row, SettingsRow, Text } from '../common';

export function EmployerDetails({ employer }: { employer: Employer }): ReactElement {
  const { links } = useDevice();
  const { placeCode, size, website } = employer;
  const facts = joinFacts([placeCode !== null && placeByCode(placeCode)?.name, size && words.sizes[size]]);
  return (
    <Column gap={12}>
      <Card hue="blue" gap={12}>
        <Row gap={14}>
          <Picture uri={useMediaUrl(employer.logoUrl)} icon="business-outline" width={72} />
          <Column flex>
            <Text role="heading" variant="header">
              {employer.title}
            </Text>
            {facts ? (
              <Text variant="label" tone="blue">
                {facts}
              </Text>
            ) : null}
          </Column>
        </Row>
        <Text selectable>{employer.description}</Text>
      </Card>
      {website && (
        <SettingsRow
          icon="globe-outline"
          title={words.website}
          subtitle={website}
          onPress={() => links.openInBrowser(website)}
        />
      )}
    </Column>
  );
}
