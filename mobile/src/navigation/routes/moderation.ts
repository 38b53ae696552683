export type ModerationRoutes = {
  ReportQueue: undefined;
  ReportCase: { id: string };
  SuggestionQueue: undefined;
  Suspensions: undefined;
};
