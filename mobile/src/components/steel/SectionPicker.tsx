import { lightestByFamily, searchSteel, steelNeighbours, type SteelSection } from '@pargar/calculators';
import { Fragment, useState, type ReactElement } from 'react';
import { steelStrings } from '../../strings/steel';
import { Button, EmptyState, SearchField, SectionTitle, Sheet } from '../common';
import { SteelRow } from './SteelRow';

/** The largest family fits. */
const MOST_RESULTS = 24;

interface Props {
  open: boolean;
  title: string;
  /** These are not offered again, and the suggestions are alternatives to the first. */
  taken: readonly SteelSection[];
  onPick: (section: SteelSection) => void;
  onRemove?: () => void;
  onClose: () => void;
}

interface Offer {
  title?: string;
  sections: SteelSection[];
}

const alternativesTo = (base: SteelSection): Offer[] => [
  { title: steelStrings.equivalents(base.name), sections: lightestByFamily({ Wx: base.Wx }) },
  { title: steelStrings.neighbours, sections: steelNeighbours(base) },
];

export function SectionPicker({ open, title, taken, onPick, onRemove, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const candidates: Offer[] = query.trim()
    ? [{ sections: searchSteel(query) }]
    : taken.slice(0, 1).flatMap(alternativesTo);
  const offers = candidates
    .map((offer) => ({
      ...offer,
      sections: offer.sections.filter((each) => !taken.includes(each)).slice(0, MOST_RESULTS),
    }))
    .filter(({ sections }) => sections.length > 0);

  function finish(change?: () => void): void {
    setQuery('');
    change?.();
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={() => finish()}
      title={title}
      tall
      gap={8}
      sticky={<SearchField value={query} onChange={setQuery} placeholder={steelStrings.search} />}
      footer={
        onRemove && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={steelStrings.remove}
            onPress={() => finish(onRemove)}
          />
        )
      }
    >
      {offers.map((offer, index) => (
        <Fragment key={index}>
          {offer.title !== undefined && <SectionTitle title={offer.title} />}
          {offer.sections.map((section) => (
            <SteelRow key={section.id} section={section} onPress={() => finish(() => onPick(section))} />
          ))}
        </Fragment>
      ))}
      {offers.length === 0 && (
        <EmptyState
          icon="search-outline"
          hue="grey"
          title={steelStrings.noOther}
          hint={steelStrings.noMatchHint}
        />
      )}
    </Sheet>
  );
}
