import {
  limits,
  type Product,
  productInput,
  type ProductInput,
  productRoutes,
  unitsOnHand,
} from '@pargar/contract';
import type { ReactElement } from 'react';
import { type Resolver, useWatch } from 'react-hook-form';
import { CategoryField } from '../../components/categories/CategoryField';
import { Form, type Option } from '../../components/common';
import { NewOrEdited } from '../../components/submissions/NewOrEdited';
import { draftName, SubmissionFormFrame } from '../../components/submissions/SubmissionFormFrame';
import {
  attachedUrl,
  attachedUrls,
  type Attachment,
  storedAttachment,
} from '../../components/uploads/attachment';
import { PhotosField } from '../../components/uploads/PhotosField';
import { UploadField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { productStrings } from '../../strings/store';
import { submissionStrings } from '../../strings/submissions';
import { type Blank, formResolver } from '../../utils/formResolver';
import { typedNumber } from '../../utils/typedNumber';

type Values = Blank<
  Omit<ProductInput, 'images' | 'fileUrl' | 'stock'> & {
    images: Attachment[];
    fileUrl: Attachment;
    stock: string;
  }
>;

const labels = { ...submissionStrings.form, ...productStrings.form };
const kinds: Option<boolean>[] = [
  { value: false, label: productStrings.physical, icon: 'cube-outline' },
  { value: true, label: productStrings.digital, icon: 'download-outline' },
];

// An edit leaves the stock out: the number that the form began with would bring back units sold since.
const listing = productInput.omit({ stock: true, fileUrl: true }).extend({ images: attachedUrls });
const newPhysical = listing.extend({ stock: typedNumber(unitsOnHand) });
const digitalListing = listing.extend({ fileUrl: attachedUrl });

const resolverFor =
  (product?: Product): Resolver<Values, unknown, ProductInput> =>
  (values, ...rest) => {
    const physical = product ? listing : newPhysical;
    return formResolver<Values, ProductInput>(values.digital ? digitalListing : physical)(values, ...rest);
  };

function valuesOf(product?: Product): Values {
  const { title = '', categoryId = null, description = '', price = null, digital = false } = product ?? {};
  const { images = [], fileUrl, file } = product ?? {};
  return {
    title,
    categoryId,
    description,
    price,
    digital,
    stock: '',
    images: images.map((url) => storedAttachment(url, { name: title, thumbUrl: url })),
    fileUrl: fileUrl && file ? storedAttachment(fileUrl, file) : null,
  };
}

function ProductForm({ product }: { product?: Product }): ReactElement {
  const draft = useDraftForm(draftName('product', product), {
    resolver: resolverFor(product),
    defaultValues: valuesOf(product),
  });
  const { form } = draft;
  const { control } = form;
  const digital = useWatch({ control, name: 'digital' });
  const [create, update] = [
    useWrite(productRoutes.create, { form }),
    useWrite(productRoutes.update, { form }),
  ];
  return (
    <SubmissionFormFrame
      title={product ? productStrings.edit : productStrings.submit}
      item={product}
      draft={draft}
      button={(product ? update : create).button}
      send={(body) => (product ? update.send({ params: { id: product.id }, body }) : create.send({ body }))}
    >
      {!product && <Form.Choice control={control} name="digital" label={labels.kind} options={kinds} />}
      {digital && (
        <UploadField
          control={control}
          name="fileUrl"
          label={labels.file}
          hint={labels.fileHint}
          accept="document"
        />
      )}
      <PhotosField
        control={control}
        name="images"
        label={labels.photos}
        max={limits.productImages}
        optional
      />
      <Form.Text
        control={control}
        name="title"
        label={labels.title}
        placeholder={labels.titleExample}
        maxLength={limits.titleLength}
      />
      <CategoryField control={control} name="categoryId" label={labels.category} section="product" />
      <Form.Money control={control} name="price" label={digital ? labels.price : labels.priceWithShipping} />
      {!digital && !product && (
        <Form.Number control={control} name="stock" label={productStrings.stock.label} integer />
      )}
      <Form.Text
        control={control}
        name="description"
        label={labels.description}
        hint={labels.descriptionHint}
        multiline
        maxLength={limits.descriptionLength}
      />
    </SubmissionFormFrame>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  return (
    <NewOrEdited title={productStrings.edit} route={productRoutes.get} id={route.params?.id}>
      {(product) => <ProductForm key={product?.version} product={product} />}
    </NewOrEdited>
  );
}
