import { type Product, productRoutes, unitsOnHand } from '@pargar/contract';
import { toPersianDigits } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useWrite } from '../../hooks/useWrite';
import { productStrings } from '../../strings/store';
import { formResolver } from '../../utils/formResolver';
import { typedNumber } from '../../utils/typedNumber';
import { Button, Form, Notice, Sheet } from '../common';

const words = productStrings.stock;
const resolver = formResolver<{ stock: string }, { stock: number }>(
  z.object({ stock: typedNumber(unitsOnHand) }),
);

function StockSheet({
  product: { id, inventory },
  onClose,
}: {
  product: Product;
  onClose: () => void;
}): ReactElement {
  const form = useForm({
    resolver,
    defaultValues: { stock: toPersianDigits(String(inventory?.onHand ?? '')) },
  });
  const update = useWrite(productRoutes.update, { form, done: words.saved });
  const submit = form.handleSubmit(async (body) => {
    if ((await update.send({ params: { id }, body })).ok) onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={words.change}
      subtitle={words.noReview}
      footer={<Button {...update.button} label={words.save} onPress={submit} />}
    >
      <Form.Number control={form.control} name="stock" label={words.label} hint={words.hint} integer />
      {inventory?.reserved ? <Notice message={words.reserved(inventory.reserved)} /> : null}
    </Sheet>
  );
}

/** For the seller. */
export function StockButton({ product }: { product: Product }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button flex icon="layers-outline" label={words.change} onPress={() => setOpen(true)} />
      {open && <StockSheet product={product} onClose={() => setOpen(false)} />}
    </>
  );
}
