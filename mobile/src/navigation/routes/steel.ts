export type SteelRoutes = {
  SteelTables: { query?: string } | undefined;
  SteelSection: { id: string };
  SteelCompare: { ids: string[] };
};
