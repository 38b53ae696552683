import { activeFilters, jobAlertRoutes, type JobCriteria, withoutFilter } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { jobAlertStrings as words } from '../../strings/jobs';
import { Badge, Button, Notice, Row, Sheet, SwitchField, useToast } from '../common';
import { useFilterLabels } from './useFilterLabels';

export function CriteriaBadges({ criteria }: { criteria: JobCriteria }): ReactElement {
  return (
    <Row gap={6} wrap>
      {useFilterLabels(criteria).map(({ filter, label }) => (
        <Badge key={filter} label={label} icon={filter === 'q' ? 'search-outline' : undefined} />
      ))}
    </Row>
  );
}

export function DailyEmailSwitch(props: {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const lacksAddress = useUser()?.email === null;
  return (
    <SwitchField
      {...props}
      label={words.email}
      hint={lacksAddress ? words.needsEmail : words.emailHint}
      disabled={lacksAddress && !props.value}
    />
  );
}

/** Saves the search in view as an alert. */
export function AlertButton({ search }: { search: JobCriteria }): ReactElement {
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const [email, setEmail] = useState(false);
  const saving = useWrite(jobAlertRoutes.create, { done: words.saved, inlineError: true });
  const criteria = withoutFilter(search, 'days');

  async function save(): Promise<void> {
    if ((await saving.send({ body: { criteria, email } })).ok) setOpen(false);
  }

  return (
    <>
      <Button
        variant="link"
        icon="notifications-outline"
        label={words.tellMe}
        onPress={() =>
          activeFilters(criteria).length > 0 ? setOpen(true) : toast(words.needsFilter, { kind: 'info' })
        }
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={words.tellMe}
        subtitle={words.sheetHint}
        footer={<Button {...saving.button} label={words.save} onPress={save} />}
      >
        <CriteriaBadges criteria={criteria} />
        <DailyEmailSwitch value={email} onChange={setEmail} />
        {saving.error ? <Notice hue="red" message={saving.error} /> : null}
      </Sheet>
    </>
  );
}
