/** A form edits the item with that `id`, and without one makes a new item. */
export type LibraryRoutes = {
  Material: { id: string };
  MaterialForm: { id?: string } | undefined;
  Video: { id: string };
  VideoForm: { id?: string } | undefined;
  Magazine: { id: string };
  MagazineForm: { id?: string } | undefined;
};
