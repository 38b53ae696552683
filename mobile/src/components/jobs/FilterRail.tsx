import { jobCategoryOf, type JobCriteria, type JobFilter, withoutFilter } from '@pargar/contract';
import { placeByCode, shortFieldName } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { usePreferences } from '../../hooks/useStore';
import { jobFilterStrings as words } from '../../strings/jobs';
import { kindNames, offerNames, termLabels } from '../../strings/jobTerms';
import { kitStrings } from '../../strings/kit';
import { CategorySheet } from '../categories/CategorySheet';
import { Button, Chip, ChipRail, PlaceSheet, toggled } from '../common';
import { useFilterLabels } from './useFilterLabels';

interface Offer {
  filter: JobFilter;
  label: string;
  criteria: JobCriteria;
}

/** The filters that one tap sets, the user's own field and city first. */
function useOffers(): Offer[] {
  const { field, placeCode } = usePreferences();
  const place = placeCode === null ? undefined : placeByCode(placeCode);
  const offers: (Offer | null | undefined)[] = [
    field && {
      filter: 'category',
      label: shortFieldName(field),
      criteria: { categoryId: jobCategoryOf(field) },
    },
    place && { filter: 'place', label: place.name, criteria: { placeCode: [place.code] } },
    { filter: 'student', label: offerNames.student, criteria: { student: true } },
    { filter: 'internship', label: offerNames.internship, criteria: { internship: true } },
    { filter: 'amrieh', label: offerNames.amrieh, criteria: { amrieh: true } },
    { filter: 'kind', label: kindNames.remote, criteria: { kind: ['remote'] } },
  ];
  return offers.flatMap((offer) => offer ?? []);
}

interface Props {
  criteria: JobCriteria;
  onChange: (criteria: JobCriteria) => void;
  onOpenAll: () => void;
}

export function FilterRail({ criteria, onChange, onOpenAll }: Props): ReactElement {
  const [picking, setPicking] = useState<'category' | 'place'>();
  const active = useFilterLabels(criteria);
  const offers = useOffers().filter(({ filter }) => !active.some((each) => each.filter === filter));
  const { placeCode = [], province = [] } = criteria;
  const change = (part: JobCriteria): void => onChange({ ...criteria, ...part });
  const close = (): void => setPicking(undefined);
  const picker = (filter: 'category' | 'place', label: string): ReactElement | false =>
    ![...active, ...offers].some((each) => each.filter === filter) && (
      <Chip label={label} endIcon="chevron-down" onPress={() => setPicking(filter)} />
    );

  return (
    <>
      {/* A filter that is set moves to the start, and a new rail is scrolled there. */}
      <ChipRail key={active.length}>
        <Chip
          icon="options-outline"
          label={words.title}
          count={active.length || undefined}
          onPress={onOpenAll}
        />
        {active.map(({ filter, label }) => (
          <Chip
            key={filter}
            selected
            label={label}
            endIcon="close"
            onPress={() => onChange(withoutFilter(criteria, filter))}
          />
        ))}
        {picker('category', termLabels.field)}
        {picker('place', termLabels.city)}
        {offers.map((offer) => (
          <Chip
            key={offer.filter}
            selected={false}
            label={offer.label}
            onPress={() => change(offer.criteria)}
          />
        ))}
      </ChipRail>
      <CategorySheet
        filter
        section="job"
        title={words.category}
        open={picking === 'category'}
        onClose={close}
        value={criteria.categoryId}
        onChange={(id) => change({ categoryId: id ?? undefined })}
      />
      {picking === 'place' && (
        <PlaceSheet
          title={words.place}
          chosen={{ cities: placeCode, provinces: province }}
          onCity={({ code }) => change({ placeCode: toggled(placeCode, code) })}
          onProvince={(id) => change({ province: toggled(province, id) })}
          onClose={close}
          footer={<Button label={kitStrings.confirm} onPress={close} />}
        />
      )}
    </>
  );
}
