import { activeFilters, careerRoutes, type JobCriteria, jobRoutes, tidyCriteria } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { CategorySheet } from '../../components/categories/CategorySheet';
import { describePath } from '../../components/categories/categoryTree';
import { useCategories } from '../../components/categories/useCategories';
import {
  Button,
  Card,
  ChoiceChips,
  FieldFrame,
  MultiChoiceChips,
  PickerBox,
  PlacesField,
  Screen,
  SectionTitle,
  SelectField,
  SwitchField,
  Text,
} from '../../components/common';
import {
  degreeOptions,
  experienceOptions,
  kindOptions,
  militaryOptions,
} from '../../components/jobs/options';
import { useRead } from '../../hooks/useRead';
import { useAppDispatch, useAppSelector, useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { jobCriteriaChosen } from '../../store/slices/jobSearch';
import { jobFilterStrings as words, jobListStrings } from '../../strings/jobs';
import { offerNames, termLabels } from '../../strings/jobTerms';

const MILLION_TOMAN = 10_000_000;
const payOptions = [10, 15, 20, 25, 30, 35, 40, 50, 60, 70, 80, 100, 120, 150, 200, 300]
  .map((millions) => millions * MILLION_TOMAN)
  .map((value) => ({ value, label: words.payFrom(value) }));
const ageOptions = [1, 3, 7, 30].map((value) => ({ value, label: words.within(value) }));
const OFFERS = ['internship', 'amrieh'] as const;
const offerOptions = OFFERS.map((value) => ({ value, label: offerNames[value] }));

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onClear: () => void;
}

function CategoryFilter({ value, onChange }: Binding<string | undefined>): ReactElement {
  const [open, setOpen] = useState(false);
  const path = useCategories('job').data?.pathTo(value) ?? [];
  return (
    <FieldFrame label={words.category}>
      <PickerBox
        label={words.category}
        icon="school-outline"
        text={describePath(path) || undefined}
        placeholder={words.anyCategory}
        open={open}
        onPress={() => setOpen(true)}
      />
      <CategorySheet
        filter
        section="job"
        title={words.category}
        open={open}
        onClose={() => setOpen(false)}
        value={value}
        onChange={(id) => onChange(id ?? undefined)}
      />
    </FieldFrame>
  );
}

export function JobFiltersScreen({ route, navigation }: ScreenProps<'JobFilters'>): ReactElement {
  const dispatch = useAppDispatch();
  const [criteria, setCriteria] = useState(useAppSelector((state) => state.jobSearch.criteria));
  const count = useRead(jobRoutes.counts, { query: { ...criteria, q: route.params.q } }).data?.count;
  const career = useRead(careerRoutes.get, {}, { skip: !useUser() }).data;
  const fromProfile = tidyCriteria({
    experience: career?.experience ?? undefined,
    degree: career?.degree ?? undefined,
    military: career?.military ?? undefined,
  });

  const change = (part: JobCriteria): void => setCriteria(tidyCriteria({ ...criteria, ...part }));
  const bind = <Name extends keyof JobCriteria>(name: Name): Binding<JobCriteria[Name]> => ({
    value: criteria[name],
    onChange: (value) => change({ [name]: value }),
    onClear: () => change({ [name]: undefined }),
  });

  function show(): void {
    dispatch(jobCriteriaChosen(criteria));
    navigation.goBack();
  }

  return (
    <Screen
      title={words.title}
      scroll
      gap={14}
      actions={
        <Button
          variant="link"
          label={words.clear}
          disabled={activeFilters(criteria).length === 0}
          onPress={() => setCriteria({})}
        />
      }
      footer={
        <>
          {count === 0 && (
            <Text role="status" variant="caption" tone="amber" align="center">
              {jobListStrings.noMatch}
            </Text>
          )}
          <Button label={words.show(count)} onPress={show} />
        </>
      }
    >
      <Card hue="emerald" padY={8}>
        <SwitchField {...bind('student')} label={offerNames.student} hint={words.studentHint} />
      </Card>
      <CategoryFilter {...bind('categoryId')} />
      <PlacesField
        label={words.place}
        placeholder={words.anywhere}
        value={{ cities: criteria.placeCode ?? [], provinces: criteria.province ?? [] }}
        onChange={({ cities, provinces }) => change({ placeCode: cities, province: provinces })}
      />
      <MultiChoiceChips {...bind('kind')} label={termLabels.kind} options={kindOptions} />
      <MultiChoiceChips
        label={words.only}
        options={offerOptions}
        value={OFFERS.filter((offer) => criteria[offer])}
        onChange={(offers) =>
          change({ internship: offers.includes('internship'), amrieh: offers.includes('amrieh') })
        }
      />
      <SelectField {...bind('minPay')} label={words.minPay} options={payOptions} />
      {criteria.minPay ? <SwitchField {...bind('negotiable')} label={words.negotiable} /> : null}
      <ChoiceChips {...bind('days')} label={words.age} options={ageOptions} />
      <SectionTitle
        title={words.aboutYou}
        action={
          activeFilters(fromProfile).length > 0
            ? { label: words.fromProfile, onPress: () => change(fromProfile) }
            : undefined
        }
      />
      <ChoiceChips
        {...bind('experience')}
        label={words.experience}
        options={experienceOptions(criteria.experience)}
      />
      <ChoiceChips {...bind('degree')} label={words.degree} options={degreeOptions} />
      <ChoiceChips {...bind('military')} label={words.military} options={militaryOptions} />
    </Screen>
  );
}
