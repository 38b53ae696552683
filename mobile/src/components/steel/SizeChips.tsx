import { steelSectionsOf, type SteelSection } from '@pargar/calculators';
import { toPersianDigits } from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import { steelStrings } from '../../strings/steel';
import { Chip, Column, IconButton, OptionSheet, Rail, Row } from '../common';

const SHOWN = 5;

/** The sizes around a section's own, and a sheet with the whole family. */
export function SizeChips({
  section,
  onChange,
}: {
  section: SteelSection;
  onChange: (id: string) => void;
}): ReactElement {
  const [listing, setListing] = useState(false);
  const family = steelSectionsOf(section.family);
  const first = Math.max(0, Math.min(family.indexOf(section) - Math.floor(SHOWN / 2), family.length - SHOWN));
  return (
    <Row>
      <Column flex>
        <Rail gap={6} bleed={0}>
          {family.slice(first, first + SHOWN).map(({ id, name, size }) => (
            <Chip
              key={id}
              role="radio"
              label={toPersianDigits(size)}
              spokenLabel={name}
              selected={id === section.id}
              onPress={() => onChange(id)}
            />
          ))}
        </Rail>
      </Column>
      <IconButton icon="list" tone="blue" label={steelStrings.allSizes} onPress={() => setListing(true)} />
      <OptionSheet
        open={listing}
        onClose={() => setListing(false)}
        title={steelStrings.allSizes}
        options={family.map(({ id, name, spokenName }) => ({ value: id, label: name, hint: spokenName }))}
        value={section.id}
        onChange={onChange}
      />
    </Row>
  );
}
