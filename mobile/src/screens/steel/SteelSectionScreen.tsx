import {
  STOCK_BAR_LENGTH,
  steelNeighbours,
  steelPropertiesOf,
  steelSectionById,
  type SteelSection,
} from '@pargar/calculators';
import { formatNumber, ltr } from '@pargar/persian';
import { Fragment, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  FactTiles,
  IconButton,
  KeyValueRows,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '../../components/common';
import { SectionDrawing } from '../../components/steel/SectionDrawing';
import { SizeChips } from '../../components/steel/SizeChips';
import { FavouriteButton } from '../../components/tools/FavouriteButton';
import { useHandOver } from '../../components/tools/useHandOver';
import { useShareText } from '../../components/tools/useShareText';
import { useToolVisit } from '../../components/tools/useToolVisit';
import type { ScreenProps } from '../../navigation/routes';
import { steelStrings } from '../../strings/steel';

function asText(section: SteelSection): string {
  const lines = steelPropertiesOf([section])
    .flatMap(({ properties }) => properties)
    .map(
      ({ key, label, symbol, unit }) =>
        `${label}: ${ltr(`${symbol} = ${formatNumber(section[key] ?? 0)} ${unit}`)}`,
    );
  return [`${section.spokenName} (${ltr(section.name)})`, ...lines].join('\n');
}

export function SteelSectionScreen({ navigation, route }: ScreenProps<'SteelSection'>): ReactElement {
  useToolVisit('steel-tables');
  const share = useShareText();
  const handOver = useHandOver();
  const section = steelSectionById(route.params.id);
  if (!section) {
    const action = { label: steelStrings.showAll, onPress: () => navigation.replace('SteelTables') };
    return (
      <Screen title={steelStrings.title}>
        <EmptyState icon="search-outline" hue="grey" title={steelStrings.noMatch} action={action} />
      </Screen>
    );
  }

  const compare = (): void =>
    navigation.navigate('SteelCompare', {
      ids: [section, ...steelNeighbours(section).slice(-1)].map(({ id }) => id),
    });
  const weigh = (): void => handOver('steel-weight', { bars: [{ section: section.name }] });

  return (
    <Screen
      scroll
      title={section.name}
      subtitle={section.spokenName}
      actions={
        <>
          <IconButton icon="git-compare-outline" label={steelStrings.compare} onPress={compare} />
          <FavouriteButton toolId="steel-tables" />
        </>
      }
    >
      <SizeChips section={section} onChange={(id) => navigation.setParams({ id })} />
      <SectionDrawing section={section} />
      <FactTiles
        facts={[
          { label: steelStrings.metreWeight, value: steelStrings.kilograms(section.mass) },
          {
            label: steelStrings.barWeight(STOCK_BAR_LENGTH),
            value: steelStrings.kilograms(section.mass * STOCK_BAR_LENGTH),
          },
        ]}
      />
      {steelPropertiesOf([section]).map(({ title, properties, footnote }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <KeyValueRows
            rows={properties.map(({ key, ...row }) => ({
              ...row,
              value: formatNumber(section[key] ?? 0),
              ltr: true,
            }))}
          />
          {footnote !== undefined && <Notice hue="blue" message={footnote} />}
        </Fragment>
      ))}
      <Text variant="caption" tone="muted">
        {steelStrings.axes}
      </Text>
      <Row gap={12}>
        <Button flex variant="secondary" icon="barbell-outline" label={steelStrings.weigh} onPress={weigh} />
        <Button
          flex
          variant="secondary"
          icon="share-social-outline"
          label={steelStrings.share}
          onPress={() => share(asText(section))}
        />
      </Row>
    </Screen>
  );
}
