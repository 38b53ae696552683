import { jobLimits } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { jobFormStrings as words } from '../../strings/hiring';
import { benefitNames, offerNames, termLabels } from '../../strings/jobTerms';
import { kitStrings } from '../../strings/kit';
import { Collapsible, Form } from '../common';
import type { JobControl } from './jobForm';
import { degreeOptions, experienceOptions, licenceOptions, militaryOptions, optionsOf } from './options';
import { SkillsField } from './SkillsField';

const benefitOptions = optionsOf(benefitNames);

/** What an ad may ask for and offer. None of it is required. */
export function TermFields({ control }: { control: JobControl }): ReactElement {
  const minExperience = useWatch({ control, name: 'minExperience' });
  return (
    <>
      <SkillsField
        control={control}
        name="skills"
        label={termLabels.skills}
        max={jobLimits.adSkills}
        optional
      />
      <Form.Switch
        control={control}
        name="internship"
        label={offerNames.internship}
        hint={words.internshipHint}
      />
      <Form.Switch control={control} name="amrieh" label={offerNames.amrieh} hint={words.amriehHint} />
      <Collapsible icon="school-outline" title={words.conditions} note={kitStrings.optional}>
        <Form.Choice
          control={control}
          name="minExperience"
          label={words.minExperience}
          options={experienceOptions(minExperience)}
          optional
        />
        <Form.Choice
          control={control}
          name="minDegree"
          label={words.minDegree}
          options={degreeOptions}
          optional
        />
        <Form.MultiChoice
          control={control}
          name="military"
          label={words.military}
          hint={words.militaryHint}
          options={militaryOptions}
        />
        <Form.Choice
          control={control}
          name="licence"
          label={termLabels.licence}
          options={licenceOptions}
          optional
        />
      </Collapsible>
      <Collapsible icon="gift-outline" title={termLabels.benefits} note={kitStrings.optional}>
        <Form.MultiChoice
          control={control}
          name="benefits"
          label={termLabels.benefits}
          hideLabel
          options={benefitOptions}
        />
      </Collapsible>
    </>
  );
}
