import { unitChoices } from '../converter';
import { field, shown, type Option } from '../model';
import { DESIGN_CITIES, type DesignCity } from './designCities';

export const CELSIUS = unitChoices('celsius', ['celsius', 'fahrenheit']);
export const METRES = unitChoices('m', ['m', 'km', 'ft']);

export const CITY_OPTIONS: readonly Option[] = DESIGN_CITIES.map(({ id, name }) => ({
  value: id,
  label: name,
}));

export const cityById = (id: string): DesignCity => shown(DESIGN_CITIES.find((city) => city.id === id));

export const altitudeField = field.number({
  label: 'ارتفاع از سطح دریا',
  unit: 'm',
  min: -500,
  max: 6000,
  half: true,
});
