import {
  allPlaces,
  comparePersian,
  matchesQuery,
  placeByCode,
  placeLabel,
  provinceById,
  PROVINCES,
  searchPlaces,
  type Place,
  type ProvinceId,
} from '@pargar/persian';
import { useState, type ReactElement, type ReactNode } from 'react';
import { kitStrings } from '../../../strings/kit';
import { Button } from '../controls/Button';
import { Chip, ChipWrap } from '../controls/Chip';
import { NoMatch, OptionRow } from '../overlays/OptionSheet';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { toggled } from './ChipFields';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { SearchField } from './SearchField';

const words = kitStrings.place;
const LARGEST_CITIES = ['تهران', 'مشهد', 'اصفهان', 'کرج', 'شیراز', 'تبریز', 'قم', 'اهواز'];

/** What shows before anything is typed. */
function capitals(): Place[] {
  const rank = ({ name }: Place): number =>
    LARGEST_CITIES.includes(name) ? LARGEST_CITIES.indexOf(name) : LARGEST_CITIES.length;
  return allPlaces()
    .filter((place) => place.isCapital)
    .sort((a, b) => rank(a) - rank(b) || comparePersian(a.name, b.name));
}

export interface PlaceChoice {
  /** Place codes. */
  cities: number[];
  provinces: ProvinceId[];
}

const NOWHERE: PlaceChoice = { cities: [], provinces: [] };

interface PlaceSheetProps extends Pick<SheetProps, 'onClose' | 'title' | 'footer'> {
  chosen: PlaceChoice;
  onCity: (place: Place) => void;
  /** Offers whole provinces too, and makes the rows tick boxes. */
  onProvince?: (id: ProvinceId) => void;
}

/** Open for as long as it is mounted, so that the list of places is built only when someone wants it. */
export function PlaceSheet({ chosen, onCity, onProvince, ...sheet }: PlaceSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const cities = (query.trim() ? searchPlaces(query, 30) : capitals()).map((place) => (
    <OptionRow
      key={place.code}
      label={place.name}
      hint={words.province(place.provinceName)}
      multiple={Boolean(onProvince)}
      selected={chosen.cities.includes(place.code)}
      onPress={() => onCity(place)}
    />
  ));
  const provinces = onProvince
    ? PROVINCES.filter(({ name }) => matchesQuery(query, words.province(name))).map(({ id, name }) => (
        <OptionRow
          key={id}
          label={words.province(name)}
          hint={words.wholeProvince}
          multiple
          selected={chosen.provinces.includes(id)}
          onPress={() => onProvince(id)}
        />
      ))
    : [];
  const rows = [...cities.slice(0, 1), ...provinces, ...cities.slice(1)];
  return (
    <Sheet
      {...sheet}
      open
      tall
      gap={2}
      sticky={
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={onProvince ? words.searchCityOrProvince : words.searchCity}
        />
      }
    >
      {rows.length > 0 ? rows : <NoMatch />}
    </Sheet>
  );
}

export interface PlaceFieldProps extends FieldProps {
  /** A place's code. */
  value: number | null | undefined;
  onChange: (code: number) => void;
  onClear?: () => void;
  placeholder?: string;
}

export function PlaceField({ value, onChange, onClear, ...field }: PlaceFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const place = typeof value === 'number' ? placeByCode(value) : undefined;

  function finish(change?: () => void): void {
    setOpen(false);
    change?.();
  }

  return (
    <FieldFrame {...field}>
      <PickerBox
        {...field}
        icon="location-outline"
        text={place && placeLabel(place)}
        open={open}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PlaceSheet
          title={field.label}
          chosen={{ ...NOWHERE, cities: place ? [place.code] : [] }}
          onCity={({ code }) => finish(() => onChange(code))}
          onClose={() => finish()}
          footer={
            place &&
            onClear && <Button variant="secondary" label={kitStrings.clear} onPress={() => finish(onClear)} />
          }
        />
      )}
    </FieldFrame>
  );
}

export interface PlacesFieldProps extends FieldProps {
  value: PlaceChoice | null | undefined;
  onChange: (choice: PlaceChoice) => void;
  placeholder?: string;
}

/** Several cities and whole provinces. */
export function PlacesField({
  value,
  onChange,
  placeholder = words.add,
  ...field
}: PlacesFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = value ?? NOWHERE;
  const toggleCity = (code: number): void => onChange({ ...chosen, cities: toggled(chosen.cities, code) });
  const toggleProvince = (id: ProvinceId): void =>
    onChange({ ...chosen, provinces: toggled(chosen.provinces, id) });
  const chip = (label: string, remove: () => void): ReactNode => (
    <Chip
      key={label}
      tinted
      label={label}
      endIcon="close"
      spokenLabel={kitStrings.remove(label)}
      onPress={remove}
    />
  );
  const chips = [
    ...chosen.provinces.map((id) =>
      chip(words.province(provinceById(id)?.name ?? ''), () => toggleProvince(id)),
    ),
    ...chosen.cities
      .flatMap((code) => placeByCode(code) ?? [])
      .map((place) => chip(placeLabel(place), () => toggleCity(place.code))),
  ];
  return (
    <FieldFrame {...field}>
      <PickerBox
        {...field}
        icon="location-outline"
        placeholder={chips.length > 0 ? words.add : placeholder}
        open={open}
        onPress={() => setOpen(true)}
      />
      {chips.length > 0 && <ChipWrap>{chips}</ChipWrap>}
      {open && (
        <PlaceSheet
          title={field.label}
          chosen={chosen}
          onCity={({ code }) => toggleCity(code)}
          onProvince={toggleProvince}
          onClose={() => setOpen(false)}
          footer={<Button label={kitStrings.confirm} onPress={() => setOpen(false)} />}
        />
      )}
    </FieldFrame>
  );
}
