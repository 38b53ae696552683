import { jobLimits, sharedSkills, skillKey } from '@pargar/contract';
import { resolveSkill, searchSkills, type Skill } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { skillStrings as words } from '../../strings/jobs';
import { kitStrings } from '../../strings/kit';
import {
  Button,
  Chip,
  ChipWrap,
  FieldFrame,
  type FieldProps,
  formField,
  OptionRow,
  PickerBox,
  SearchField,
  Sheet,
  useToast,
} from '../common';

const MOST_SUGGESTED = 25;
/** Trades, unlike programs, go by their Persian names. */
const TRADES = ['Quantity surveying', 'Piping', 'Instrumentation', 'Quality control'];

const labelOf = ({ name, aliases }: Skill): string =>
  (TRADES.includes(name) && aliases.find((alias) => !/[a-z]/i.test(alias))) || name;

/** Adds the skill, or takes it out under whichever spelling it is there. */
export function toggledSkill(skills: readonly string[], skill: string): string[] {
  const others = skills.filter((each) => skillKey(each) !== skillKey(skill));
  return others.length < skills.length ? others : [...skills, skill];
}

interface OwnProps extends FieldProps {
  max: number;
}

interface Props extends OwnProps {
  value: string[] | null | undefined;
  onChange: (skills: string[]) => void;
}

function SkillSheet({
  label,
  max,
  value,
  onChange,
  onClose,
}: Props & { value: string[]; onClose: () => void }): ReactElement {
  const toast = useToast();
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const own = typed && !resolveSkill(typed) ? [typed] : [];
  const offered = [...searchSkills(typed, MOST_SUGGESTED).map(labelOf), ...own];
  const chosen = sharedSkills(offered, value);

  function toggle(skill: string): void {
    const skills = toggledSkill(value, skill);
    if (skills.length > max) return toast(words.full(max), { kind: 'error' });
    onChange(skills);
    setQuery('');
  }

  return (
    <Sheet
      open
      tall
      gap={2}
      title={label}
      subtitle={value.join('\u200f، ')}
      onClose={onClose}
      sticky={
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={words.search}
          maxLength={jobLimits.skillLength}
        />
      }
      footer={<Button label={kitStrings.confirm} onPress={onClose} />}
    >
      {offered.map((skill) => (
        <OptionRow
          key={skill}
          multiple
          label={skill}
          hint={own.includes(skill) ? words.own : undefined}
          selected={chosen.includes(skill)}
          onPress={() => toggle(skill)}
        />
      ))}
    </Sheet>
  );
}

function Skills(props: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const skills = props.value ?? [];
  return (
    <FieldFrame {...props}>
      <PickerBox {...props} icon="add" placeholder={words.add} open={open} onPress={() => setOpen(true)} />
      {skills.length > 0 && (
        <ChipWrap>
          {skills.map((skill) => (
            <Chip
              key={skill}
              tinted
              label={skill}
              endIcon="close"
              spokenLabel={kitStrings.remove(skill)}
              onPress={() => props.onChange(toggledSkill(skills, skill))}
            />
          ))}
        </ChipWrap>
      )}
      {open && <SkillSheet {...props} value={skills} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

/** Known skills by any of their spellings, and any other that is typed. */
export const SkillsField = formField<string[], OwnProps>(Skills);
