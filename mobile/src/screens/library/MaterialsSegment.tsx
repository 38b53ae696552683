import { materialRoutes, type MaterialType } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { Chip, OptionSheet } from '../../components/common';
import { MaterialCard } from '../../components/library/MaterialCard';
import { materialTypeOptions } from '../../components/library/materialLooks';
import { useStartSubmission } from '../../components/submissions/useStartSubmission';
import { useList } from '../../hooks/useList';
import { materialStrings as words } from '../../strings/library';
import { type SegmentProps, Shelf, useShelfFilters } from './Shelf';

export function MaterialsSegment(search: SegmentProps): ReactElement {
  const filters = useShelfFilters(search);
  const startSubmission = useStartSubmission();
  const [type, setType] = useState<MaterialType>();
  const [choosingType, setChoosingType] = useState(false);
  const list = useList(
    materialRoutes.list,
    { query: { ...filters.query, type } },
    { keepPrevious: Boolean(search.text) },
  );
  const clear = (): void => setType(undefined);
  const chip = type ? (
    <Chip selected label={words.types[type]} endIcon="close" onPress={clear} />
  ) : (
    <Chip label={words.type} endIcon="chevron-down" onPress={() => setChoosingType(true)} />
  );

  return (
    <>
      <Shelf
        section="material"
        list={list}
        filters={filters}
        extra={{ chip, active: Boolean(type), clear }}
        searchLabel={words.search}
        renderItem={(material) => <MaterialCard material={material} />}
        empty={{
          icon: 'library-outline',
          title: words.emptyTitle,
          hint: words.emptyHint,
          action: { label: words.submit, icon: 'add', onPress: () => startSubmission('material') },
        }}
      />
      <OptionSheet
        open={choosingType}
        onClose={() => setChoosingType(false)}
        title={words.type}
        options={materialTypeOptions}
        value={type}
        onChange={setType}
      />
    </>
  );
}
