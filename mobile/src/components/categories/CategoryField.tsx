import type { CategorySection } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { FieldFrame, type FieldProps, formField, PickerBox } from '../common';
import { CategorySheet } from './CategorySheet';
import { describePath } from './categoryTree';
import { useCategories } from './useCategories';

interface OwnProps extends FieldProps {
  section: CategorySection;
}

interface Props extends OwnProps {
  value: string | null | undefined;
  onChange: (id: string | null) => void;
}

function CategoryPicker({ section, value, onChange, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const path = useCategories(section).data?.pathTo(value) ?? [];
  return (
    <FieldFrame {...field}>
      <PickerBox
        {...field}
        text={describePath(path.slice(-2)) || undefined}
        open={open}
        onPress={() => setOpen(true)}
      />
      <CategorySheet
        section={section}
        title={field.label}
        open={open}
        onClose={() => setOpen(false)}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

export const CategoryField = formField<string, OwnProps>(CategoryPicker);
