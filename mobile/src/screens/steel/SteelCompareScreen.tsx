import { steelPropertiesOf, steelSectionById, type SteelSection } from '@pargar/calculators';
import { Fragment, useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  Header,
  Icon,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Tap,
  Text,
} from '../../components/common';
import { ComparisonRow } from '../../components/steel/ComparisonRow';
import { SectionPicker } from '../../components/steel/SectionPicker';
import { SectionShape } from '../../components/steel/SectionShape';
import type { ScreenProps } from '../../navigation/routes';
import { steelStrings } from '../../strings/steel';

const MOST_SECTIONS = 3;
const SHAPES = { height: 130, width: 228 };

export function SteelCompareScreen({ navigation, route }: ScreenProps<'SteelCompare'>): ReactElement {
  const sections = route.params.ids.flatMap((id) => steelSectionById(id) ?? []);
  // The column outlives `open`, so that the sheet keeps its title while it closes.
  const [picker, setPicker] = useState({ open: false, column: 0 });
  const replaced = sections[picker.column];
  const scale = Math.min(
    ...sections.flatMap(({ h, b }) => [SHAPES.height / h, SHAPES.width / sections.length / b]),
  );

  function fillColumn(...chosen: SteelSection[]): void {
    const next = [...sections.slice(0, picker.column), ...chosen, ...sections.slice(picker.column + 1)];
    navigation.setParams({ ids: next.map(({ id }) => id) });
  }

  const header = (
    <>
      <Header title={steelStrings.compare} />
      <Row padX={24}>
        {sections.map(({ id, name }, column) => (
          <Tap
            key={id}
            style={{ flex: 1 }}
            aria-label={steelStrings.replace(name)}
            onPress={() => setPicker({ open: true, column })}
          >
            <Row gap={2} justify="center">
              <Text weight="bold" tone="blue" align="center" ltr>
                {name}
              </Text>
              <Icon name="chevron-down" size={14} tone="blue" />
            </Row>
          </Tap>
        ))}
      </Row>
      <Divider />
    </>
  );

  return (
    <Screen scroll header={header}>
      <Card gap={12}>
        <Row gap={12} align="end">
          {sections.map((section) => (
            <Column key={section.id} flex align="center">
              <SectionShape section={section} scale={scale} />
            </Column>
          ))}
        </Row>
        <Row wrap justify="between">
          <Text variant="caption" tone="muted">
            {steelStrings.sameScale}
          </Text>
          {sections[0] && (
            <Text variant="caption" tone="muted">
              {steelStrings.against(sections[0].name)}
            </Text>
          )}
        </Row>
      </Card>
      {sections.length < MOST_SECTIONS && (
        <Button
          variant="tinted"
          icon="add"
          label={steelStrings.add}
          onPress={() => setPicker({ open: true, column: sections.length })}
        />
      )}
      {steelPropertiesOf(sections).map(({ title, properties, footnote }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <Card gap={0} padY={6}>
            {properties.map((property) => (
              <ComparisonRow key={property.key} property={property} sections={sections} />
            ))}
          </Card>
          {footnote !== undefined && <Notice hue="blue" message={footnote} />}
        </Fragment>
      ))}
      <SectionPicker
        open={picker.open}
        title={replaced ? steelStrings.replace(replaced.name) : steelStrings.add}
        taken={sections}
        onPick={fillColumn}
        onRemove={replaced && sections.length > 2 ? () => fillColumn() : undefined}
        onClose={() => setPicker({ ...picker, open: false })}
      />
    </Screen>
  );
}
